import { useRef, useState, type DragEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState } from '../../../src/components/common';
import { usePalette, useToast } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';

interface FileDropZoneProps {
  title: string;
  hint: string;
  /** What the file picker offers, such as `.xlsx,.csv`. */
  accept: string;
  isBusy?: boolean;
  onFile(file: File): void;
}

export function FileDropZone({
  title,
  hint,
  accept,
  isBusy = false,
  onFile,
}: FileDropZoneProps): ReactElement {
  const t = useConsoleText();
  const palette = usePalette();
  const showToast = useToast();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDragging, setIsDragging] = useState(false);
  const borderColor = isDragging ? palette.accent : palette.outline;

  function selectFiles(files: FileList | null): void {
    const [file, ...otherFiles] = files ?? [];
    if (otherFiles.length > 0) {
      showToast(t('console:shared.oneFileOnly'));
    } else if (file !== undefined && !isBusy) {
      onFile(file);
    }
  }

  function handleDrag(event: DragEvent): void {
    // The default action would open the file in place of the console.
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') {
      selectFiles(event.dataTransfer.files);
    }
  }

  return (
    <div onDragOver={handleDrag} onDragLeave={handleDrag} onDrop={handleDrag}>
      <Card style={[styles.zone, { borderColor }]}>
        <EmptyState icon="file-upload-outline" title={title} hint={hint}>
          <Button
            label={t('console:shared.chooseFile')}
            isBusy={isBusy}
            onPress={() => inputRef.current?.click()}
          />
        </EmptyState>
      </Card>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={accept}
        onChange={({ target }) => {
          selectFiles(target.files);
          // Otherwise choosing the same file again fires no event.
          target.value = '';
        }}
      />
    </div>
  );
}

const styles = StyleSheet.create({
  zone: { padding: 0, borderWidth: 2, borderStyle: 'dashed' },
});

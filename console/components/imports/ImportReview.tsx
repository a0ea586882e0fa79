import { useState, type ReactElement } from 'react';
import { ROW_OUTCOMES, type RowCounts } from '../../../domain/records';
import { runImportSteps } from '../../../domain/transactions/importSteps';
import { countRows } from '../../../domain/transactions/rowOutcome';
import { Button, ErrorNotice, Notice } from '../../../src/components/common';
import {
  createRequestId,
  useFormatters,
  useServices,
  useWrite,
} from '../../../src/hooks';
import { useConsoleText, useUnloadWarning } from '../../hooks';
import { Columns, Panel, Progress, Statistic } from '../common';
import { PreviewTable } from './PreviewTable';
import type { ImportPreview } from './useImportPreview';

function ImportResult({ counts }: { counts: RowCounts }): ReactElement {
  const t = useConsoleText();
  const { formatCount } = useFormatters();
  return (
    <>
      <Notice tone="positive" text={t('console:imports.completed')} />
      <Columns minWidth={240}>
        {ROW_OUTCOMES.filter((outcome) => counts[outcome] > 0).map(
          (outcome) => (
            <Statistic
              key={outcome}
              label={t(`console:imports.outcomes.${outcome}`)}
              value={formatCount(counts[outcome])}
            />
          )
        )}
      </Columns>
    </>
  );
}

export function ImportReview({
  fileName,
  content,
  groups,
  onClose,
}: ImportPreview & { onClose(): void }): ReactElement {
  const t = useConsoleText();
  const { formatCount } = useFormatters();
  const { backend } = useServices();
  const [doneCount, setDoneCount] = useState(0);
  const totalCount = content.rows.length;
  const fileImport = useWrite<void, RowCounts>(() => {
    setDoneCount(0);
    return runImportSteps(
      backend.callOperation,
      { ...content, fileName, requestId: createRequestId() },
      (counts) => setDoneCount(countRows(counts))
    );
  }, ['imports', 'affiliations']);
  useUnloadWarning(fileImport.isPending);

  if (fileImport.data !== undefined) {
    return (
      <Panel
        title={fileName}
        actions={<Button label={t('common.done')} onPress={onClose} />}
      >
        <ImportResult counts={fileImport.data} />
      </Panel>
    );
  }
  const actions = (
    <>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={fileImport.isPending}
        onPress={onClose}
      />
      <Button
        label={t(
          fileImport.isError
            ? 'console:imports.restart'
            : 'console:imports.start'
        )}
        isBusy={fileImport.isPending}
        needsConnection
        onPress={fileImport.mutate}
      />
    </>
  );
  const progressLabel = t('console:imports.progress', {
    doneCount: formatCount(doneCount),
    totalCount: formatCount(totalCount),
  });
  return (
    <Panel title={fileName} actions={actions}>
      <ErrorNotice error={fileImport.error} />
      {fileImport.isPending && (
        <Progress
          label={progressLabel}
          doneCount={doneCount}
          totalCount={totalCount}
        />
      )}
      <PreviewTable groups={groups} />
    </Panel>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { buildPlainTemplateRows } from '../../../domain/operatorFiles/plainTemplate';
import {
  AppText,
  Button,
  ErrorNotice,
  Notice,
} from '../../../src/components/common';
import { useLanguage, useValidationText } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText, useTableErrorText } from '../../hooks';
import { downloadSpreadsheet } from '../../services/downloadSpreadsheet';
import { FileDropZone, Page } from '../common';
import { ImportHistory } from './ImportHistory';
import { ImportReview } from './ImportReview';
import { useImportPreview, type RefusedFile } from './useImportPreview';

function RefusalNotice({ fileName, problem }: RefusedFile): ReactElement {
  const t = useConsoleText();
  const getTableErrorText = useTableErrorText();
  const getValidationText = useValidationText();
  const { rowNumber, value } = problem;
  return (
    <Notice tone="danger" text={t('console:imports.refused', { fileName })}>
      <AppText isStrong>
        {joinParts(
          rowNumber !== null && t('console:imports.row', { rowNumber }),
          'column' in problem && problem.column,
          value
        )}
      </AppText>
      <AppText>
        {'cause' in problem
          ? getTableErrorText(problem)
          : getValidationText(problem.messageKey)}
      </AppText>
    </Notice>
  );
}

export function ImportsPage(): ReactElement {
  const t = useConsoleText();
  const language = useLanguage();
  const preview = useImportPreview();
  const downloadTemplate = useMutation({
    mutationFn: () =>
      downloadSpreadsheet(t('console:imports.templateFileName'), [
        {
          name: t('transactions.title'),
          rows: buildPlainTemplateRows(language),
        },
      ]),
  });
  const templateButton = (
    <Button
      variant="secondary"
      icon="download"
      label={t('console:imports.downloadTemplate')}
      onPress={downloadTemplate.mutate}
    />
  );
  return (
    <Page
      title={t('console:imports.title')}
      description={t('console:imports.description')}
      actions={templateButton}
    >
      <ErrorNotice error={preview.error ?? downloadTemplate.error} />
      {preview.data && 'problem' in preview.data && (
        <RefusalNotice {...preview.data} />
      )}
      {preview.data && 'content' in preview.data ? (
        <ImportReview {...preview.data} onClose={preview.reset} />
      ) : (
        <FileDropZone
          title={t('console:imports.dropTitle')}
          hint={t('console:imports.dropHint')}
          accept=".xls,.xlsx,.csv,.txt"
          isBusy={preview.isPending}
          onFile={preview.mutate}
        />
      )}
      <ImportHistory />
    </Page>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { listTemplateColumns } from '../../../domain/roster/rosterColumns';
import {
  Button,
  Card,
  ErrorNotice,
  Hint,
  Notice,
} from '../../../src/components/common';
import { useLanguage } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { downloadSpreadsheet } from '../../services/downloadSpreadsheet';
import { FileDropZone, Page, Panel, Progress } from '../common';
import { ProblemTable } from './ProblemTable';
import { RosterReview } from './RosterReview';
import { useRosterPreview } from './useRosterPreview';

function RosterSteps(): ReactElement {
  const t = useConsoleText();
  const { preview, progress } = useRosterPreview();
  if (preview.data?.problems.length === 0) {
    return <RosterReview preview={preview.data} onClose={preview.reset} />;
  }
  return (
    <>
      <FileDropZone
        title={t('console:roster.dropTitle')}
        hint={t('console:roster.dropHint')}
        accept=".xlsx,.xls,.csv"
        isBusy={preview.isPending}
        onFile={preview.mutate}
      />
      {preview.isPending && progress.totalCount > 0 && (
        <Progress
          label={t('console:roster.checking', progress)}
          {...progress}
        />
      )}
      <ErrorNotice error={preview.error} />
      {preview.data && (
        <Panel title={preview.data.fileName}>
          <Notice
            tone="danger"
            text={t('console:roster.problemCount', {
              count: preview.data.problems.length,
            })}
          />
          <ProblemTable problems={preview.data.problems} />
        </Panel>
      )}
      <Panel title={t('console:roster.rulesTitle')}>
        <Card>
          {t('console:roster.rules', { returnObjects: true }).map((rule) => (
            <Hint key={rule} icon="check" text={rule} />
          ))}
        </Card>
      </Panel>
    </>
  );
}

export function RosterPage(): ReactElement {
  const t = useConsoleText();
  const language = useLanguage();
  const downloadTemplate = useMutation({
    mutationFn: () =>
      downloadSpreadsheet(t('console:roster.templateFileName'), [
        {
          name: t('console:members.title'),
          rows: [listTemplateColumns(language)],
        },
      ]),
  });
  return (
    <Page
      title={t('console:roster.title')}
      description={t('console:roster.description')}
      parent="members"
      actions={
        <Button
          variant="secondary"
          icon="download"
          label={t('console:roster.downloadTemplate')}
          isBusy={downloadTemplate.isPending}
          onPress={downloadTemplate.mutate}
        />
      }
    >
      <ErrorNotice error={downloadTemplate.error} />
      <RosterSteps />
    </Page>
  );
}

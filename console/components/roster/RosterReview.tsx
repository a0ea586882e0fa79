import { useState, type ReactElement } from 'react';
import { Button, ErrorNotice, Notice } from '../../../src/components/common';
import { useConsoleText, useUnloadWarning } from '../../hooks';
import { Panel, Progress } from '../common';
import { DEFAULT_WORKING_HOURS, WorkingHoursPanel } from '../members';
import { ProblemTable } from './ProblemTable';
import { ResultTable } from './ResultTable';
import { listRefusalProblems } from './rosterResults';
import { RosterSummary } from './RosterSummary';
import { usePasswordDownload } from './usePasswordDownload';
import { useRosterImport } from './useRosterImport';
import type { RosterPreview } from './useRosterPreview';

interface RosterReviewProps {
  preview: RosterPreview;
  onClose(): void;
}

export function RosterReview({
  preview,
  onClose,
}: RosterReviewProps): ReactElement {
  const t = useConsoleText();
  const [workingHours, setWorkingHours] = useState(DEFAULT_WORKING_HOURS);
  const { run, imported, totalCount } = useRosterImport(preview.results);
  const { download, passwordCount, hasUnsavedPasswords } =
    usePasswordDownload(imported);
  const mustStay = run.isPending || hasUnsavedPasswords;
  useUnloadWarning(mustStay || run.isError);
  const problems = listRefusalProblems(imported);
  const progress = { doneCount: imported.length, totalCount };

  const actions = (
    <>
      <Button
        variant="secondary"
        label={t(run.isSuccess ? 'common.done' : 'common.cancel')}
        isDisabled={mustStay}
        onPress={onClose}
      />
      {passwordCount > 0 && !run.isPending && (
        <Button
          icon="download"
          label={t('console:roster.downloadPasswords')}
          isBusy={download.isPending}
          onPress={download.mutate}
        />
      )}
      {totalCount > 0 && !run.isSuccess && (
        <Button
          needsConnection
          label={
            run.isError
              ? t('console:roster.resume')
              : t('console:roster.start', { count: totalCount })
          }
          isBusy={run.isPending}
          onPress={() => run.mutate(workingHours)}
        />
      )}
    </>
  );
  return (
    <>
      <Panel title={preview.fileName} actions={actions}>
        <ErrorNotice error={run.error ?? download.error} />
        {totalCount === 0 && (
          <Notice tone="positive" text={t('console:roster.nothingToImport')} />
        )}
        {(run.isPending || run.isError) && (
          <Progress
            label={t('console:roster.importing', progress)}
            {...progress}
          />
        )}
        {run.isSuccess && (
          <Notice
            tone="positive"
            text={t('console:roster.finished', {
              count: imported.length - problems.length,
            })}
          />
        )}
        {hasUnsavedPasswords && !run.isPending && (
          <Notice tone="warning" text={t('console:roster.passwordsHint')} />
        )}
        {problems.length > 0 && (
          <Notice tone="danger" text={t('console:roster.refusedHint')} />
        )}
        {problems.length > 0 && <ProblemTable problems={problems} />}
      </Panel>
      <RosterSummary preview={preview} />
      {run.isIdle && totalCount > 0 && (
        <WorkingHoursPanel
          title={t('console:roster.workingHours')}
          slots={workingHours}
          onSave={setWorkingHours}
        />
      )}
      <ResultTable results={preview.results} />
    </>
  );
}

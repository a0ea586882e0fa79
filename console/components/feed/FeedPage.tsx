import type { ReactElement } from 'react';
import {
  Card,
  ConfirmButton,
  CopyableRow,
  Hint,
  Notice,
  QueryView,
} from '../../../src/components/common';
import {
  useFormatters,
  useOperation,
  useScreenQuery,
  useServices,
} from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { Page } from '../common';

export function FeedPage(): ReactElement {
  const t = useConsoleText();
  const { formatInstant } = useFormatters();
  const { backend } = useServices();
  const keyQuery = useScreenQuery({
    queryKey: ['feedKeys'],
    queryFn: () => backend.callOperation('getFeedKey', {}),
  });
  const issueKey = useOperation('issueFeedKey', ['feedKeys']);
  const revokeKey = useOperation('revokeFeedKey', ['feedKeys']);

  const actions = (
    <>
      {keyQuery.data && (
        <ConfirmButton
          label={t('console:feed.revoke')}
          description={t('console:feed.revokeHint')}
          isDestructive
          onConfirm={() => revokeKey.mutateAsync({}).then(issueKey.reset)}
        />
      )}
      <ConfirmButton
        variant="primary"
        icon="key-outline"
        label={t('console:feed.issue')}
        description={t('console:feed.issueHint')}
        onConfirm={() => issueKey.mutateAsync({})}
      />
    </>
  );
  return (
    <Page
      title={t('console:feed.title')}
      description={t('console:feed.description')}
      actions={actions}
    >
      <Card>
        <CopyableRow
          label={t('console:feed.address')}
          value={`${backend.functionsUrl}/operatorFeed`}
        />
        <QueryView query={keyQuery}>
          {(key) =>
            key === null ? (
              <Hint text={t('console:feed.noKey')} />
            ) : (
              <Hint
                tone="positive"
                text={t('console:feed.activeKey', {
                  keySuffix: key.keySuffix,
                  time: formatInstant(new Date(key.issuedAt)),
                })}
              />
            )
          }
        </QueryView>
      </Card>
      {issueKey.data && (
        <Card testID="feed-key">
          <Notice tone="warning" text={t('console:feed.shownOnce')} />
          <CopyableRow
            label={t('console:feed.key')}
            value={issueKey.data.key}
          />
        </Card>
      )}
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSupervisor } from '../../../../domain/scope';
import {
  useDetailSelection,
  useFormatters,
  useSession,
  useStackNavigation,
} from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  Button,
  ButtonRow,
  RecordList,
  Screen,
  SplitView,
  TabHeader,
  type EmptyStateProps,
} from '../../common';
import { useHome } from '../hooks/useHome';
import { AffiliationCard } from './AffiliationCard';
import { BalanceDetail } from './BalanceDetail';
import { RoundHeader } from './RoundHeader';

function AgentActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ButtonRow>
      <Button
        icon="plus"
        label={t('sources.topUp')}
        onPress={() => navigation.navigate('MovementForm', { type: 'topUp' })}
      />
      <Button
        variant="secondary"
        icon="cash"
        label={t('balances.handOver')}
        onPress={() =>
          navigation.navigate('MovementForm', { type: 'cashHandover' })
        }
      />
    </ButtonRow>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { actor, scopeName } = useSession();
  const home = useHome();
  const { selectedId, openDetail } = useDetailSelection(
    'affiliations',
    home.list
  );
  const { records, updatedAtMs } = home.list;
  const supervises = isSupervisor(actor);

  const header = (
    <TabHeader
      title={supervises ? scopeName : actor.userName}
      subtitle={joinParts(
        supervises ? actor.userName : scopeName,
        records &&
          t('balances.updatedAt', { time: formatTime(new Date(updatedAtMs)) })
      )}
    />
  );
  const empty: EmptyStateProps = home.isSearching
    ? { icon: 'magnify', title: t('common.noMatch') }
    : {
        icon: 'sim-outline',
        title: t('balances.empty'),
        hint: t('balances.emptyHint'),
      };
  const hasActions = !supervises && Boolean(records?.length);
  return (
    <SplitView
      detail={selectedId && <BalanceDetail key={selectedId} id={selectedId} />}
    >
      <Screen
        hasOwnScroll
        header={header}
        footer={hasActions && <AgentActions />}
      >
        <RecordList
          list={home.list}
          empty={empty}
          header={supervises && <RoundHeader home={home} />}
          renderRecord={(affiliation) => (
            <AffiliationCard
              affiliation={affiliation}
              isSelected={affiliation.id === selectedId}
              onPress={() => openDetail(affiliation)}
            />
          )}
        />
      </Screen>
    </SplitView>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MovementFilter } from '../../../../domain/queries/movements';
import type { Movement } from '../../../../domain/records';
import { spacing } from '../../../App.styles';
import {
  useDetailSelection,
  useSession,
  useStackNavigation,
} from '../../../hooks';
import {
  Button,
  Chip,
  ChipRow,
  RecordList,
  Screen,
  SplitView,
  Stack,
  TabHeader,
} from '../../common';
import { useMovementList } from '../hooks/useMovementList';
import { BatchValidationDialog } from './BatchValidationDialog';
import {
  MovementActionDialog,
  type MovementAction,
} from './MovementActionDialog';
import { MovementDetail } from './MovementDetail';
import { MovementItem } from './MovementItem';
import { PendingMovementCard } from './PendingMovementCard';

const FILTERS: MovementFilter[] = [
  'pending',
  'validated',
  'rejected',
  'flagged',
];

export function MovementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { scopeName } = useSession();
  const navigation = useStackNavigation();
  const { list, filter, setFilter, decidable, affiliations, getDebtAfter } =
    useMovementList();
  const { selectedId, openDetail } = useDetailSelection('movements', list);
  const [request, setRequest] = useState<{
    movement: Movement;
    action: MovementAction;
  }>();
  const [batch, setBatch] = useState<Movement[]>();

  function renderMovement(movement: Movement): ReactElement {
    const itemProps = {
      movement,
      isSelected: movement.id === selectedId,
      onPress: () => openDetail(movement),
    };
    return filter === 'pending' ? (
      <PendingMovementCard
        {...itemProps}
        debtAfter={getDebtAfter(movement)}
        onAction={(action) => setRequest({ movement, action })}
      />
    ) : (
      <MovementItem {...itemProps} />
    );
  }

  const listHeader = (
    <Stack style={styles.listHeader}>
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`movements.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
      {decidable.length > 1 && (
        <Button
          variant="link"
          icon="check-all"
          label={t('movements.validateSeveral')}
          needsConnection
          onPress={() => setBatch(decidable)}
        />
      )}
    </Stack>
  );
  return (
    <SplitView
      detail={selectedId && <MovementDetail key={selectedId} id={selectedId} />}
    >
      <Screen
        hasOwnScroll
        header={<TabHeader title={t('movements.title')} subtitle={scopeName} />}
        footer={
          <Button
            icon="plus"
            label={t('movements.new')}
            onPress={() => navigation.navigate('MovementForm')}
          />
        }
      >
        <RecordList
          list={list}
          empty={{ icon: 'cash-sync', title: t(`movements.empty.${filter}`) }}
          header={listHeader}
          renderRecord={renderMovement}
        />
      </Screen>
      {request && (
        <MovementActionDialog
          {...request}
          onDismiss={() => setRequest(undefined)}
        />
      )}
      {batch && (
        <BatchValidationDialog
          movements={batch}
          affiliations={affiliations}
          onDismiss={() => setBatch(undefined)}
        />
      )}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: spacing.xs },
});

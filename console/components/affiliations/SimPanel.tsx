import type { ReactElement } from 'react';
import { listOpenSims } from '../../../domain/ledger/balances';
import type { Affiliation, SimBalance } from '../../../domain/records';
import {
  ConfirmButton,
  DialogButton,
  EmptyState,
  Row,
} from '../../../src/components/common';
import { useFormatters } from '../../../src/hooks';
import { useAdministration, useConsoleText } from '../../hooks';
import { AMOUNT_COLUMN, Panel, Table, type Column } from '../common';
import { AddSimDialog } from './AddSimDialog';
import { ClosurePill } from './ClosurePill';
import { MoveSimDialog, type SimProps } from './MoveSimDialog';

function SimActions(props: SimProps): ReactElement {
  const t = useConsoleText();
  const closeSim = useAdministration('closeSim');
  const { id: simId, msisdnMasked } = props.sim;
  return (
    <Row>
      <DialogButton
        variant="link"
        label={t('console:affiliation.moveSim')}
        renderDialog={(close) => <MoveSimDialog {...props} onDismiss={close} />}
      />
      <ConfirmButton
        variant="link"
        isDestructive
        label={t('console:affiliation.closeSim')}
        title={t('console:affiliation.closeSimTitle', { sim: msisdnMasked })}
        description={t('console:affiliation.closeSimDescription')}
        onConfirm={() => closeSim.mutateAsync({ simId })}
      />
    </Row>
  );
}

export function SimPanel({
  affiliation,
}: {
  affiliation: Affiliation;
}): ReactElement {
  const t = useConsoleText();
  const { formatAmount, formatInstant } = useFormatters();
  const closedSims = Object.values(affiliation.sims).filter(
    (sim) => sim.closed
  );
  const sims = [...listOpenSims(affiliation), ...closedSims];
  const columns: Column<SimBalance>[] = [
    {
      title: t('common.sim'),
      weight: 1.2,
      renderCell: ({ msisdnMasked }) => msisdnMasked,
    },
    {
      title: t('console:shared.status'),
      renderCell: ({ closed }) => <ClosurePill isClosed={closed} />,
    },
    {
      title: t('console:affiliation.operatorData'),
      weight: 2,
      renderCell: ({ operatorDataAt }) =>
        operatorDataAt && formatInstant(operatorDataAt),
    },
    {
      title: t('figures.uvStock'),
      ...AMOUNT_COLUMN,
      renderCell: ({ uvStock }) => formatAmount(uvStock),
    },
    {
      title: t('console:shared.actions'),
      weight: 2.4,
      isRightAligned: true,
      renderCell: (sim) =>
        !sim.closed && <SimActions affiliation={affiliation} sim={sim} />,
    },
  ];
  return (
    <Panel
      title={t('console:affiliation.sims')}
      actions={
        !affiliation.closed && (
          <DialogButton
            variant="link"
            icon="plus"
            label={t('console:affiliation.addSim')}
            renderDialog={(close) => (
              <AddSimDialog affiliation={affiliation} onDismiss={close} />
            )}
          />
        )
      }
    >
      <Table
        label={t('console:affiliation.sims')}
        columns={columns}
        rows={sims}
        footer={
          sims.length === 0 && (
            <EmptyState icon="sim-off-outline" title={t('balances.noSims')} />
          )
        }
      />
    </Panel>
  );
}

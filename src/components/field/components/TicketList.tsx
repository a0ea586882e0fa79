import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTicketPageQuery } from '../../../../domain/queries/field';
import {
  TICKET_STATUSES,
  type Ticket,
  type TicketStatus,
} from '../../../../domain/records';
import {
  useFormatters,
  usePagedRecords,
  useSession,
  type DetailSelection,
} from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { Chip, ChipRow, ListItem, RecordList, StatusPill } from '../../common';

export function TicketList({
  selectedId,
  openDetail,
}: DetailSelection<Ticket>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeInstant } = useFormatters();
  const [status, setStatus] = useState<TicketStatus | null>(null);
  const list = usePagedRecords(
    buildTicketPageQuery(useSession().actor, status)
  );
  const filters = (
    <ChipRow>
      {[null, ...TICKET_STATUSES].map((value) => (
        <Chip
          key={value}
          label={value === null ? t('common.all') : t(`statuses.${value}`)}
          isSelected={value === status}
          onPress={() => setStatus(value)}
        />
      ))}
    </ChipRow>
  );
  return (
    <RecordList
      list={list}
      empty={{
        icon: 'wrench-outline',
        title: t('field.noTickets'),
        hint: t('field.noTicketsHint'),
      }}
      header={filters}
      renderRecord={(ticket) => (
        <ListItem
          testID="ticket"
          icon="wrench-outline"
          title={ticket.title}
          subtitle={joinParts(
            ticket.posName,
            ticket.assigneeName,
            formatRelativeInstant(ticket.createdAt)
          )}
          badge={<StatusPill status={ticket.status} />}
          isSelected={ticket.id === selectedId}
          onPress={() => openDetail(ticket)}
        />
      )}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTicketPageQuery } from '../../../../domain/queries/field';
import { TICKET_STATUSES, type TicketStatus } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import {
  useDetailSelection,
  useFormatters,
  usePagedRecords,
  useSession,
  useStackNavigation,
} from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  Button,
  Chip,
  ChipRow,
  ListItem,
  RecordList,
  Screen,
  SplitView,
  StatusPill,
} from '../../common';
import { TicketDetail } from './TicketDetail';

export function TicketSection(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeInstant } = useFormatters();
  const { actor } = useSession();
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<TicketStatus | null>(null);
  const list = usePagedRecords(buildTicketPageQuery(actor, status));
  const { selectedId, openDetail } = useDetailSelection('tickets', list);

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
  const footer = (
    <Button
      icon="plus"
      label={t('field.createTicket')}
      onPress={() => navigation.navigate('TicketForm')}
    />
  );
  return (
    <SplitView
      detail={selectedId && <TicketDetail key={selectedId} id={selectedId} />}
    >
      <Screen hasOwnScroll footer={footer}>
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
                isSupervisor(actor) && ticket.posName,
                ticket.assigneeId !== actor.userId && ticket.assigneeName,
                formatRelativeInstant(ticket.createdAt)
              )}
              badge={<StatusPill status={ticket.status} />}
              isSelected={ticket.id === selectedId}
              onPress={() => openDetail(ticket)}
            />
          )}
        />
      </Screen>
    </SplitView>
  );
}

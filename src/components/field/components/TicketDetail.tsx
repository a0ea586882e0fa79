import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ticket } from '../../../../domain/records';
import { useFormatters, useLiveRecord, useRecord } from '../../../hooks';
import {
  AppText,
  Card,
  DetailRow,
  DetailScreen,
  Hint,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  StatusPill,
} from '../../common';
import { PositionView } from './PositionView';
import { TicketActions } from './TicketActions';
import { TicketComments } from './TicketComments';

function TicketPosition({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const expiresAt = ticket.positionExpiresAt;
  const isKept = expiresAt !== null && expiresAt > new Date();
  const query = useRecord('ticketPositions', isKept ? ticket.id : null);
  if (!isKept) {
    return (
      <Hint
        icon="map-marker-off-outline"
        text={t(expiresAt ? 'field.positionDeleted' : 'field.noPosition')}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(position) => <PositionView position={position} />}
    </QueryView>
  );
}

function TicketView({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <Screen
      header={
        <ScreenHeader title={t('field.ticket')} subtitle={ticket.posName} />
      }
    >
      <Card isLarge testID="ticket-facts">
        <Row>
          <StatusPill status={ticket.status} />
        </Row>
        <AppText variant="heading">{ticket.title}</AppText>
        {ticket.description !== '' && <AppText>{ticket.description}</AppText>}
        <DetailRow label={t('field.assignee')} value={ticket.assigneeName} />
        <DetailRow label={t('field.createdBy')} value={ticket.createdByName} />
        <DetailRow
          label={t('common.date')}
          value={formatInstant(ticket.createdAt)}
        />
      </Card>
      <TicketActions ticket={ticket} />
      <TicketPosition ticket={ticket} />
      <TicketComments ticket={ticket} />
    </Screen>
  );
}

export function TicketDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('field.ticket')}
      query={useLiveRecord('tickets', id)}
    >
      {(ticket) => <TicketView ticket={ticket} />}
    </DetailScreen>
  );
}

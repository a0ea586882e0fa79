import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canChangeTicketStatus } from '../../../../domain/field/tickets';
import { TICKET_STATUSES, type Ticket } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import { useOperation, useSession } from '../../../hooks';
import {
  ACTIVE_MEMBER_SOURCE,
  ButtonRow,
  DialogButton,
  ErrorNotice,
  OptionDialog,
  RecordPicker,
} from '../../common';

export function TicketActions({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { actor } = useSession();
  const ticketId = ticket.id;
  const setStatus = useOperation('setTicketStatus', ['tickets', 'kpis']);
  const assign = useOperation('assignTicket', ['tickets']);
  return (
    <>
      <ErrorNotice error={setStatus.error ?? assign.error} />
      <ButtonRow>
        {canChangeTicketStatus(actor, ticket) && (
          <DialogButton
            label={t('field.changeStatus')}
            isBusy={setStatus.isPending}
            renderDialog={(closeDialog) => (
              <OptionDialog
                title={t('field.changeStatus')}
                options={TICKET_STATUSES.map((value) => ({
                  value,
                  label: t(`statuses.${value}`),
                }))}
                value={ticket.status}
                onSelect={(status) => setStatus.mutate({ ticketId, status })}
                onDismiss={closeDialog}
              />
            )}
          />
        )}
        {isSupervisor(actor) && (
          <DialogButton
            label={t('field.assign')}
            isBusy={assign.isPending}
            variant="secondary"
            renderDialog={(closeDialog) => (
              <RecordPicker
                title={t('field.assignee')}
                source={ACTIVE_MEMBER_SOURCE}
                value={ticket.assigneeId}
                onSelect={(assigneeId) =>
                  assigneeId && assign.mutate({ ticketId, assigneeId })
                }
                onDismiss={closeDialog}
              />
            )}
          />
        )}
      </ButtonRow>
    </>
  );
}

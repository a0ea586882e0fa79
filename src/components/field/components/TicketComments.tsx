import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldSchemas } from '../../../../domain/api/field';
import type { Ticket } from '../../../../domain/records';
import { useDraftForm, useFormatters, useOperation } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  FieldSet,
  SectionTitle,
  Stack,
  TextField,
} from '../../common';

export function TicketComments({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeInstant } = useFormatters();
  const comment = useOperation('commentOnTicket', ['tickets']);
  const form = useDraftForm(`commentDraft.${ticket.id}`, {
    initialValues: { ticketId: ticket.id, text: '' },
    schema: fieldSchemas.commentOnTicket,
    onSubmit: comment.mutateAsync,
  });
  return (
    <>
      <SectionTitle>{t('field.comments')}</SectionTitle>
      {ticket.comments.map(({ byName, text, at }, index) => (
        <Card key={index} testID="comment">
          <Stack gap="xs">
            <AppText variant="caption" tone="muted">
              {joinParts(byName, formatRelativeInstant(at))}
            </AppText>
            <AppText>{text}</AppText>
          </Stack>
        </Card>
      ))}
      <FieldSet isDisabled={form.isSubmitting}>
        <TextField
          label={t('field.yourComment')}
          multiline
          {...form.bindField('text')}
        />
      </FieldSet>
      <ErrorNotice error={form.submitError} />
      <Button
        variant="secondary"
        icon="send-outline"
        label={t('field.sendComment')}
        isBusy={form.isSubmitting}
        needsConnection
        onPress={form.submit}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSupervisor } from '../../../../domain/scope';
import { useSession } from '../../../hooks';
import {
  Button,
  ChoiceRow,
  FieldSet,
  POINT_OF_SALE_SOURCE,
  RecordField,
  Screen,
  ScreenHeader,
  TextField,
} from '../../common';
import { useTicketForm } from '../hooks/useTicketForm';
import { useWorkingSlot } from '../hooks/useWorkingSlot';
import { LocationConsent } from './LocationConsent';
import { LocationErrorNotice } from './LocationErrorNotice';

export function TicketFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { actor } = useSession();
  const { isWorking } = useWorkingSlot();
  const form = useTicketForm();
  const position = form.bindField('attachesPosition');

  const footer = (
    <>
      <LocationErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button
        label={t('common.save')}
        isBusy={form.isSubmitting}
        needsConnection
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader isForm title={t('field.createTicket')} />}
      footer={footer}
    >
      <FieldSet isDisabled={form.isSubmitting}>
        {isSupervisor(actor) && (
          <RecordField
            label={t('common.pointOfSale')}
            source={POINT_OF_SALE_SOURCE}
            {...form.bindField('posId')}
          />
        )}
        <TextField label={t('field.titleLabel')} {...form.bindField('title')} />
        <TextField
          label={t('field.description')}
          multiline
          numberOfLines={5}
          {...form.bindField('description')}
        />
        <LocationConsent onConsent={() => position.onChange(!position.value)}>
          {(requestConsent) => (
            <ChoiceRow
              role="checkbox"
              label={t('field.attachPosition')}
              description={t(
                isWorking
                  ? 'field.attachPositionHint'
                  : 'refusals.outsideWorkingHours'
              )}
              isChecked={position.value}
              isDisabled={!isWorking && !position.value}
              onPress={requestConsent}
            />
          )}
        </LocationConsent>
      </FieldSet>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks';
import {
  Button,
  ErrorNotice,
  FieldSet,
  Hint,
  Notice,
  Screen,
  ScreenHeader,
} from '../../common';
import type { MovementDraft } from '../hooks/useMovementDraft';
import { useMovementForm } from '../hooks/useMovementForm';
import { AmountField } from './AmountField';
import { MovementFields } from './MovementFields';
import { MovementPreview } from './MovementPreview';
import { MovementTypePicker } from './MovementTypePicker';

interface MovementEditorProps {
  draft: MovementDraft;
  /** Present when the draft was restored from storage. */
  onDiscard?(): void;
}

export function MovementEditor({
  draft,
  onDiscard,
}: MovementEditorProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const movementForm = useMovementForm(draft);
  const { form, movement, affiliation, delivery } = movementForm;
  const isReversal = form.values.type === 'reversal';
  const isFrozen = form.isSubmitting || delivery === 'unconfirmed';

  const header = (
    <ScreenHeader
      isForm
      title={t(isReversal ? 'movements.reverseTitle' : 'movements.new')}
      action={
        onDiscard &&
        !isFrozen && (
          <Button
            variant="link"
            label={t('common.clear')}
            onPress={onDiscard}
          />
        )
      }
    />
  );
  const footer = (
    <>
      {form.hasFieldErrors && (
        <Hint tone="danger" text={t('common.fieldErrors')} />
      )}
      <ErrorNotice error={form.submitError} />
      {delivery === 'unconfirmed' && (
        <Notice tone="warning" text={t('movements.unconfirmed')} />
      )}
      {delivery === 'notFound' && !isFrozen && (
        <Notice tone="danger" text={t('movements.notSaved')} />
      )}
      <Button
        label={t('common.save')}
        isBusy={isFrozen && isOnline}
        needsConnection
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FieldSet isDisabled={isFrozen || isReversal}>
        {isReversal ? (
          <Hint text={t('movements.reverseHint')} />
        ) : (
          <MovementTypePicker {...form.bindField('type')} />
        )}
        <AmountField {...form.bindField('amount')} />
      </FieldSet>
      {movement && affiliation && (
        <MovementPreview movement={movement} affiliation={affiliation} />
      )}
      <FieldSet isDisabled={isFrozen}>
        <MovementFields {...movementForm} />
      </FieldSet>
    </Screen>
  );
}

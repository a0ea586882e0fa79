import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../hooks';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import { DialogActions, type ActionDialogProps } from './DialogActions';
import { Hint } from './Notice';

interface FormDialogProps extends ActionDialogProps {
  form: Pick<
    Form<object>,
    'submit' | 'submitError' | 'isSubmitting' | 'isDirty' | 'hasFieldErrors'
  >;
}

/** Asks before it discards what was typed. */
export function FormDialog({ form, ...props }: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function requestDismiss(): void {
    if (form.isDirty) {
      setIsAskingToDiscard(true);
    } else {
      props.onDismiss();
    }
  }

  const footer = isAskingToDiscard ? (
    <>
      <AppText isStrong>{t('common.discardQuestion')}</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.keepEditing')}
          onPress={() => setIsAskingToDiscard(false)}
        />
        <Button
          variant="danger"
          label={t('common.discard')}
          onPress={props.onDismiss}
        />
      </ButtonRow>
    </>
  ) : (
    <>
      {form.hasFieldErrors && props.isWide && (
        <Hint tone="danger" text={t('common.fieldErrors')} />
      )}
      <DialogActions
        {...props}
        error={form.submitError}
        isBusy={form.isSubmitting}
        onConfirm={form.submit}
        onDismiss={requestDismiss}
      />
    </>
  );
  return <Dialog {...props} onDismiss={requestDismiss} footer={footer} />;
}

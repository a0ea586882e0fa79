import { useEffect, useEffectEvent } from 'react';
import { useForm, type Form, type FormOptions } from './useForm';
import { createRequestId, useRequestId } from './useRequestId';
import { useMemberValue } from './useStoredValue';

type Draft<Values> = Values & { requestId: string };

interface DraftFormOptions<Values> extends Pick<
  FormOptions<Draft<Values>>,
  'schema' | 'onSubmit'
> {
  initialValues: Values;
}

/** A form whose values and requestId survive a restart, until it is submitted. */
export function useDraftForm<Values extends object>(
  draftName: string,
  { initialValues, schema, onSubmit }: DraftFormOptions<Values>
): Form<Draft<Values>> {
  const { initialValue: storedDraft, storeValue } =
    useMemberValue<Draft<Values>>(draftName);
  const form: Form<Draft<Values>> = useForm({
    initialValues: { ...initialValues, requestId: useRequestId() },
    schema,
    onSubmit: async (draft) => {
      await onSubmit(draft);
      await storeValue(null);
      form.reset({ ...initialValues, requestId: createRequestId() });
    },
  });
  const { values, isDirty } = form;

  const restoreDraft = useEffectEvent(form.updateValues);
  useEffect(() => {
    if (storedDraft) {
      restoreDraft(storedDraft);
    }
  }, [storedDraft]);

  const storeDraft = useEffectEvent(
    (draft: Draft<Values>) =>
      storedDraft !== undefined && storeValue(isDirty ? draft : null)
  );
  useEffect(() => {
    storeDraft(values);
  }, [values]);

  return form;
}

import { getIn, setIn, useFormik, type FormikErrors } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type * as v from 'valibot';
import { isRefusal } from '../../domain/refusal';
import { findFieldErrors } from '../../domain/validation';
import { useValidationText } from './useErrorText';

export interface FieldBinding<T> {
  value: T;
  onChange(value: T): void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  isSubmitting: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** The last submission's failure, unless it belongs to a field. */
  submitError: unknown;
  bindField<Name extends keyof Values & string>(
    name: Name
  ): FieldBinding<Values[Name]>;
  /** Binds a nested text field by its dotted path, such as `sims.0.msisdn`. */
  bindPath(path: string): FieldBinding<string>;
  updateValues(changes: Partial<Values>): void;
  submit(): void;
  reset(values?: Values): void;
}

export interface FormOptions<Values> {
  initialValues: Values;
  schema: v.GenericSchema | ((values: Values) => v.GenericSchema);
  /** Maps the values to the schema's input, when their shapes differ. */
  toInput?(values: Values): unknown;
  onSubmit(values: Values): Promise<unknown>;
}

export function useForm<Values extends object>({
  initialValues,
  schema,
  toInput = (values) => values,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const getValidationText = useValidationText();
  const [submitError, setSubmitError] = useState<unknown>(null);
  // A ref, because a second tap can arrive before the state has rendered.
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => {
      const fieldErrors = findFieldErrors(
        typeof schema === 'function' ? schema(values) : schema,
        toInput(values)
      );
      return Object.entries(fieldErrors).reduce<FormikErrors<Values>>(
        (errors, [path, messageKey]) => setIn(errors, path, messageKey),
        {}
      );
    },
    onSubmit: async (values, { setFieldError }) => {
      setSubmitError(null);
      try {
        await onSubmit(values);
      } catch (error) {
        const details = isRefusal(error, 'invalidInput') ? error.details : {};
        if (getIn(values, String(details.field)) === undefined) {
          setSubmitError(error);
        } else {
          setFieldError(String(details.field), String(details.messageKey));
        }
      }
    },
  });

  function bindPath<T>(path: string): FieldBinding<T> {
    const messageKey: unknown = getIn(formik.errors, path);
    const hasError = formik.submitCount > 0 && typeof messageKey === 'string';
    return {
      value: getIn(formik.values, path),
      onChange: (value) => formik.setFieldValue(path, value),
      error: hasError ? getValidationText(messageKey) : undefined,
    };
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    // The keyboard could hide the outcome, or a field's error.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    try {
      await formik.submitForm();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    isDirty: formik.dirty,
    hasFieldErrors: formik.submitCount > 0 && !formik.isValid,
    submitError,
    bindField: bindPath,
    bindPath,
    updateValues: (changes) =>
      formik.setValues((values) => ({ ...values, ...changes })),
    submit,
    reset: (values = initialValues) => {
      setSubmitError(null);
      formik.resetForm({ values });
    },
  };
}

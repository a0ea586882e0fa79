import { useRef } from 'react';
import {
  OPERATION_SCHEMAS,
  type Operation,
  type Payload,
  type Result,
} from '../../domain/api';
import { createRequestId, useForm, useToast, type Form } from '../../src/hooks';
import { useAdministration } from './useAdministration';
import { useConsoleText } from './useConsoleText';

interface OperationFormOptions<Name extends Operation, Values> {
  /** A field shows the errors of the payload's field at the same path. */
  initialValues: Values;
  toPayload(values: Values, requestId: string): Payload<Name>;
  onSaved(result: Result<Name>): void;
}

/** A form that is validated by, and submitted to, one administrative operation. */
export function useOperationForm<Name extends Operation, Values extends object>(
  operation: Name,
  { initialValues, toPayload, onSaved }: OperationFormOptions<Name, Values>
): Form<Values> {
  const t = useConsoleText();
  const showToast = useToast();
  const requestIdsRef = useRef<Record<string, string>>({});
  const { mutateAsync } = useAdministration(operation);

  // The server ignores a repeated requestId, so edited values need their own.
  function getRequestId(values: Values): string {
    return (requestIdsRef.current[JSON.stringify(values)] ??=
      createRequestId());
  }

  return useForm({
    initialValues,
    schema: OPERATION_SCHEMAS[operation],
    toInput: (values) => toPayload(values, getRequestId(values)),
    onSubmit: async (values) => {
      onSaved(await mutateAsync(toPayload(values, getRequestId(values))));
      showToast(t('console:shared.saved'));
    },
  });
}

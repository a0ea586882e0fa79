import {
  OPERATION_SCHEMAS,
  type Operation,
  type Payload,
  type Result,
} from '../../domain/api';
import { useForm, useRequestId, useToast, type Form } from '../../src/hooks';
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
  const requestId = useRequestId();
  const { mutateAsync } = useAdministration(operation);
  return useForm({
    initialValues,
    schema: OPERATION_SCHEMAS[operation],
    toInput: (values) => toPayload(values, requestId),
    onSubmit: async (values) => {
      onSaved(await mutateAsync(toPayload(values, requestId)));
      showToast(t('console:shared.saved'));
    },
  });
}

import * as v from 'valibot';
import { useForm, type Form } from '../../../hooks';

const emptySchema = v.object({});

/** A form with no fields: one action, with its progress and its error. */
export function useSubmission(onSubmit: () => Promise<void>): Form<object> {
  return useForm({ initialValues: {}, schema: emptySchema, onSubmit });
}

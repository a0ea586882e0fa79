import * as v from 'valibot';
import { Refusal } from './refusal';

/** Message keys by dotted field path. */
export type FieldErrors = Record<string, string>;

export function findFieldErrors(
  schema: v.GenericSchema,
  input: unknown
): FieldErrors {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
  return Object.fromEntries(
    issues.map((issue) => [v.getDotPath(issue) ?? '', issue.message])
  );
}

/** Builds the refusal that a form shows beside `field`. */
export function createFieldRefusal(field: string, messageKey: string): Refusal {
  return new Refusal('invalidInput', `Invalid "${field}": ${messageKey}`, {
    field,
    messageKey,
  });
}

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, {
    abortEarly: true,
    // Valibot's default messages quote the value, which may be a password.
    message: 'invalid',
  });
  if (!result.success) {
    const [issue] = result.issues;
    throw createFieldRefusal(v.getDotPath(issue) ?? 'input', issue.message);
  }
  return result.output;
}

import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as v from 'valibot';
import {
  OPERATION_GROUPS,
  OPERATION_SCHEMAS,
  type GroupOperation,
  type Input,
  type Operation,
  type OperationGroup,
  type RefusalReason,
  type Result,
} from '../domain/api';
import type { Session } from '../domain/records';
import { Refusal } from '../domain/refusal';
import { parseInput } from '../domain/validation';
import type { ServerContext } from './context';
import { runtimeContext } from './runtimeContext';
import { authenticateCaller } from './signIn/sessions';

type Callable = CallableFunction<unknown, Promise<unknown>>;

export type UseCase<Name extends Operation> = (
  context: ServerContext,
  session: Session,
  input: Input<Name>
) => Promise<Result<Name>>;

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  sessionEnded: 'unauthenticated',
  wrongCredentials: 'unauthenticated',
  wrongCode: 'unauthenticated',
  forbidden: 'permission-denied',
  ownMovement: 'permission-denied',
  deviceNotAuthorised: 'permission-denied',
  notFound: 'not-found',
  workspaceNotFound: 'not-found',
  locked: 'resource-exhausted',
  tooManyCodes: 'resource-exhausted',
  tryLater: 'unavailable',
};

function parsePayload<Name extends Operation>(
  operation: Name,
  payload: unknown
): Input<Name> {
  return parseInput(OPERATION_SCHEMAS[operation], payload);
}

function defineCallable(
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>
): Callable {
  return onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      throw new HttpsError(
        ERROR_CODES[error.reason] ?? 'failed-precondition',
        error.message,
        { ...error.details, reason: error.reason }
      );
    }
  });
}

export function definePublicCallable<Name extends Operation>(
  operation: Name,
  runUseCase: (
    context: ServerContext,
    input: Input<Name>
  ) => Promise<Result<Name>>,
  options: CallableOptions = {}
): Callable {
  return defineCallable(options, ({ data }) =>
    runUseCase(runtimeContext, parsePayload(operation, data))
  );
}

export function defineSessionCallable<Name extends Operation>(
  operation: Name,
  runUseCase: UseCase<Name>
): Callable {
  return defineCallable({}, async ({ auth, data }) => {
    const session = await authenticateCaller(runtimeContext, auth?.token);
    const input = parsePayload(operation, data);
    return runUseCase(runtimeContext, session, input);
  });
}

interface GroupOptions extends CallableOptions {
  /** Runs before every operation of the group, and throws to refuse it. */
  authorize?(context: ServerContext, session: Session): void | Promise<void>;
}

export function defineGroupCallable<Group extends OperationGroup>(
  group: Group,
  useCases: { [Name in GroupOperation<Group>]: UseCase<Name> },
  { authorize, ...options }: GroupOptions = {}
): Callable {
  const requestSchema = v.object({
    operation: v.picklist(Object.keys(OPERATION_GROUPS[group])),
    input: v.unknown(),
  });
  return defineCallable(options, async ({ auth, data }) => {
    const session = await authenticateCaller(runtimeContext, auth?.token);
    await authorize?.(runtimeContext, session);
    const request = parseInput(requestSchema, data);
    const operation = request.operation as GroupOperation<Group>;
    const input = parsePayload(operation, request.input);
    // TypeScript cannot relate `operation` to both its input and its use case.
    return useCases[operation](runtimeContext, session, input as never);
  });
}

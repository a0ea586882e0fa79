import type {
  Operation,
  Payload,
  RefusalReason,
  Result,
} from '../../domain/api';
import type { Amount } from '../../domain/money';
import type { FieldName, QuerySpec } from '../../domain/queries/querySpec';
import type {
  CollectionName,
  Collections,
  NewMovement,
  Task,
} from '../../domain/records';
import type { Refusal } from '../../domain/refusal';

export type Unsubscribe = () => void;

export interface Observer<T> {
  /** Receives only what the server has confirmed, never the SDK's cache. */
  onData(data: T): void;
  /** The listener has stopped. */
  onError(refusal: Refusal): void;
}

export type TaskTick = Pick<Task, 'id' | 'done' | 'deviceId'>;

export type RequestOutcome = 'succeeded' | RefusalReason;

/** The server. Every method rejects with a Refusal, and none queues a write. */
export interface Backend {
  /** The base address of the HTTPS functions. */
  functionsUrl: string;
  callOperation<Name extends Operation>(
    operation: Name,
    input: Payload<Name>
  ): Promise<Result<Name>>;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  getRecord<Name extends CollectionName>(
    collection: Name,
    id: string
  ): Promise<Collections[Name]>;
  listRecords<Name extends CollectionName>(
    spec: QuerySpec<Name>
  ): Promise<Collections[Name][]>;
  countRecords<Name extends CollectionName>(
    spec: QuerySpec<Name>
  ): Promise<number>;
  sumRecords<Name extends CollectionName, Field extends FieldName<Name>>(
    spec: QuerySpec<Name>,
    fields: readonly Field[]
  ): Promise<Record<Field, Amount>>;
  watchRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<Collections[Name]>
  ): Unsubscribe;
  watchRecords<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    observer: Observer<Collections[Name][]>
  ): Unsubscribe;
  /** Resolves to the new movement's id. */
  createMovement(movement: NewMovement): Promise<string>;
  setTaskDone(tick: TaskTick): Promise<void>;
  watchOutcomes(listener: (outcome: RequestOutcome) => void): Unsubscribe;
}

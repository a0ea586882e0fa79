import { Refusal } from '../domain/refusal';
import {
  isInScope,
  isSupervisor,
  type Principal,
  type Scope,
} from '../domain/scope';

export function assertAdministrator(principal: Principal): void {
  if (principal.role !== 'networkAdmin') {
    throw new Refusal(
      'forbidden',
      `role must be networkAdmin, got ${principal.role}`
    );
  }
}

export function assertSupervisor(principal: Principal): void {
  if (!isSupervisor(principal)) {
    throw new Refusal(
      'forbidden',
      `role must be branchManager or networkAdmin, got ${principal.role}`
    );
  }
}

/** Treats a record outside the caller's scope as missing, so ids reveal nothing. */
export function requireInScope<T extends Scope>(
  principal: Principal,
  snapshot: FirebaseFirestore.DocumentSnapshot<T>
): T {
  const record = snapshot.data();
  if (record === undefined || !isInScope(principal, record)) {
    throw new Refusal('notFound', `${snapshot.ref.path} was not found`);
  }
  return record;
}

/** One affiliation's expected movements: the first of each requestId. */
export class MovementModel {
  byRequestId = new Map();

  constructor(balance) {
    this.balance = balance;
  }

  listByStatus(status) {
    return [...this.byRequestId.values()].filter(
      (movement) => movement.status === status
    );
  }

  /** Returns the model's copy of `movement`, or undefined for a twin. */
  registerMovement(movement) {
    if (!this.byRequestId.has(movement.requestId)) {
      this.byRequestId.set(movement.requestId, {
        ...movement,
        status: 'pending',
      });
    }
    const first = this.byRequestId.get(movement.requestId);
    return first.id === movement.id ? first : undefined;
  }

  /** Returns whether the decision takes effect. */
  decideMovement(input, status) {
    if (status === 'validated' && !this.canPost(input)) {
      return false;
    }
    const movement = this.registerMovement(input);
    if (movement?.status !== 'pending') {
      return false;
    }
    movement.status = status;
    const at = movement.sourceTransfer?.at ?? movement.createdAt;
    if (status === 'validated' && movement.type === 'reversal') {
      const original = this.findPosted(({ id }) => id === movement.reversesId);
      original.isReversed = true;
      this.balance.addPosting(original.posting, at, -1n);
    } else if (status === 'validated') {
      movement.posting = this.buildPosting(movement);
      this.balance.addPosting(movement.posting, at);
    }
    return true;
  }

  findPosted(predicate) {
    return this.listByStatus('validated').find(
      (other) => other.posting && !other.isReversed && predicate(other)
    );
  }

  canPost(movement) {
    const { type, simId, commissionMonth, reversesId, sourceTransfer } =
      movement;
    if (type === 'reversal') {
      return this.findPosted(({ id }) => id === reversesId) !== undefined;
    }
    if (type === 'periodCommission') {
      return !this.findPosted(
        (other) =>
          other.simId === simId && other.commissionMonth === commissionMonth
      );
    }
    if (sourceTransfer) {
      return !this.findPosted(
        (other) => other.sourceTransfer?.id === sourceTransfer.id
      );
    }
    const { savings = 0n } = this.buildPosting(movement);
    return savings >= 0n || -savings <= this.balance.getTotal('savings');
  }

  buildPosting({ type, simId, commissionMonth, adjustment, ...movement }) {
    const amount = BigInt(movement.amount);
    if (type === 'periodCommission') {
      return this.balance.buildCommissionPosting(
        amount * 100n,
        (startsAt) => this.balance.getMonth(startsAt) <= commissionMonth
      );
    }
    if (type === 'adjustment') {
      const name = adjustment.figure === 'uvStock' ? simId : adjustment.figure;
      return { [name]: adjustment.direction === 'increase' ? amount : -amount };
    }
    return {
      topUp: { [simId]: amount, cashDebt: amount },
      uvReturn: { [simId]: -amount, cashDebt: -amount },
      cashHandover: { cashDebt: -amount },
      collection: { cashDebt: -amount },
      cashAdvance: { cashDebt: amount },
      savingsPayout: { savings: -amount },
    }[type];
  }
}

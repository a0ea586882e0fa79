const getIdentity = ({ simId, reference, direction }) =>
  `${simId} ${reference} ${direction}`;

export const getVersionKey = (row) =>
  `${getIdentity(row)} ${row.amount} ${row.operatorStatus}`;

/**
 * One affiliation's expected operator rows. A row has a version for each amount
 * and status that files gave it, of which one is in the books.
 */
export class RowModel {
  versions = new Map();
  currentVersions = new Map();

  constructor(balance) {
    this.balance = balance;
  }

  loadRow(row) {
    const current = this.currentVersions.get(getIdentity(row));
    const isStale = current && row.operatorStatus === 'pending';
    if (isStale || this.versions.has(getVersionKey(row))) {
      return;
    }
    const version = { ...row, state: 'conflicting', posting: {} };
    this.versions.set(getVersionKey(row), version);
    if (!current) {
      this.setCurrentVersion(version);
    } else if (
      current.operatorStatus === 'pending' &&
      current.amount === row.amount
    ) {
      this.versions.delete(getVersionKey(current));
      this.setCurrentVersion(version);
    }
  }

  /** Returns whether the settlement takes effect. */
  settleAnomaly(row, resolution) {
    const version = this.versions.get(getVersionKey(row));
    const isConflict = ['accepted', 'discarded'].includes(resolution);
    if (version.state !== (isConflict ? 'conflicting' : 'current')) {
      return false;
    }
    version.state = resolution;
    if (resolution === 'accepted') {
      const replaced = this.currentVersions.get(getIdentity(row));
      replaced.state = 'replaced';
      this.balance.addPosting(replaced.posting, replaced.at, -1n);
      this.setCurrentVersion(version);
    } else if (resolution === 'ownTransfer') {
      this.postVersion(version, {});
    }
    return true;
  }

  setCurrentVersion(version) {
    const { balance } = this;
    const { at, commissionHundredths } = version;
    version.state = 'current';
    this.currentVersions.set(getIdentity(version), version);
    if (version.operatorStatus === 'succeeded' && !version.transfer) {
      const hasStarted = (startsAt) => startsAt <= at;
      this.postVersion(
        version,
        balance.buildCommissionPosting(commissionHundredths, hasStarted)
      );
      balance.lastTransactionAt = new Date(
        Math.max(balance.lastTransactionAt, at)
      );
    }
  }

  postVersion(version, commissionPosting) {
    const amount = BigInt(version.amount);
    version.posting = {
      ...commissionPosting,
      [version.simId]: version.direction === 'receive' ? amount : -amount,
    };
    this.balance.addPosting(version.posting, version.at);
  }
}

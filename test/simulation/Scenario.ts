import { deleteApp, getApps } from 'firebase-admin/app';
import {
  addMilliseconds,
  DAY_MS,
  getMonth,
  getMonthPeriod,
  getTimeRange,
  HOUR_MS,
  SECOND_MS,
} from '../../domain/calendar';
import {
  clearDatabase,
  createIsolatedContext,
  createSecondInstance,
  createTestNetwork,
  OPENED_AT,
} from '../support/network';
import { BalanceModel } from './model/BalanceModel';
import { MovementModel } from './model/MovementModel';
import { RowModel } from './model/RowModel';
import { Random } from './Random';

// Conakry is on UTC, which would hide a month computed in the wrong zone.
const TIMEZONES = ['Africa/Conakry', 'Europe/Paris', 'America/New_York'];
const OPENINGS = [
  {
    cashDebt: '2000000',
    savings: '50000',
    commissionShareBps: 8000,
    savingsRateBps: 1000,
    sims: [
      { msisdn: '620000002', uvStock: '3000000' },
      { msisdn: '620000003', uvStock: '0' },
    ],
  },
  {
    cashDebt: '-125000',
    savings: '0',
    commissionShareBps: 6667,
    savingsRateBps: 333,
    sims: [{ msisdn: '620000004', uvStock: '750000' }],
  },
];

/** An affiliation with its agent, its model, and what the operator knows of it. */
function buildSubject(agent, affiliation, opening, simNumbers) {
  const sims = opening.sims.map((sim) => ({
    ...sim,
    id: simNumbers.find(({ accounts }) => accounts.includes(sim.msisdn)).id,
  }));
  const balance = new BalanceModel({
    timezone: affiliation.timezone,
    openedAt: new Date(OPENED_AT),
    rate: opening,
    opening: {
      cashDebt: BigInt(opening.cashDebt),
      savings: BigInt(opening.savings),
      ...Object.fromEntries(sims.map((sim) => [sim.id, BigInt(sim.uvStock)])),
    },
  });
  const model = {
    balance,
    movements: new MovementModel(balance),
    rows: new RowModel(balance),
  };
  return {
    agent,
    affiliation,
    sims,
    model,
    writtenMovements: [],
    operatorRows: [],
  };
}

/** The state of one run: its database, clock and expectations. */
export class Scenario {
  now = new Date('2025-01-27T08:00:00Z');
  expectedAuditEntries = new Map();
  completedOperations = [];
  suspendedOperations = [];
  log = [];
  counts = {};
  idCount = 0;

  constructor(seed) {
    const context = createIsolatedContext();
    this.instances = [context, createSecondInstance(context)];
    this.random = new Random(seed);
    this.timezone = this.random.pickItem(TIMEZONES);
  }

  async createNetwork() {
    const network = await createTestNetwork(this.instances[0], {
      workspace: { timezone: this.timezone },
      affiliation: OPENINGS[0],
    });
    const agent = await network.addAgent('Ousmane Sylla');
    const affiliation = await network.addAffiliation(agent, OPENINGS[1]);
    const simNumbers = await network.listRecords('simNumbers');
    this.network = network;
    this.supervisors = [network.manager, network.administrator];
    this.setupAuditEntries = await network.listRecords('auditEntries');
    this.subjects = [
      buildSubject(network.agent, network.affiliation, OPENINGS[0], simNumbers),
      buildSubject(agent, affiliation, OPENINGS[1], simNumbers),
    ];
  }

  async deleteDatabase() {
    const { projectId } = this.instances[0];
    await clearDatabase({ projectId });
    await Promise.all(
      this.instances.map(({ database }) => database.firestore.terminate())
    );
    await Promise.all(
      getApps()
        .filter(({ options }) => options.projectId === projectId)
        .map(deleteApp)
    );
  }

  /** Moves on by hours, by days, or to the last second of the month. */
  advanceClock() {
    const { random, timezone } = this;
    const next = addMilliseconds(this.now, SECOND_MS);
    const month = getMonthPeriod(getMonth(next, timezone));
    const durationsMs = {
      hours: random.pickInteger(0, 2 * HOUR_MS),
      days: random.pickInteger(DAY_MS, 4 * DAY_MS),
      monthEnd: Math.max(
        0,
        getTimeRange(month, timezone).until - next - SECOND_MS
      ),
    };
    const jump = random.pickKey({ hours: 190, days: 4, monthEnd: 1 });
    this.now = addMilliseconds(next, durationsMs[jump]);
  }

  createId(prefix) {
    this.idCount += 1;
    return `${prefix}-${this.idCount}`;
  }

  incrementCount(name) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  /** `occurrence` tells apart actions that can apply to one target several times. */
  expectAuditEntry(action, targetId, actor, occurrence = '') {
    const key = `${action} ${targetId} ${occurrence}`;
    if (!this.expectedAuditEntries.has(key)) {
      this.expectedAuditEntries.set(key, {
        action,
        targetId,
        actorId: actor.userId,
      });
      this.incrementCount(`action ${action}`);
    }
  }
}

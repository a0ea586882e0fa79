import {
  doc,
  getDoc,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore/lite';
import { createRulesEnvironment, isAllowed, SCOPE } from './rulesEnvironment';

const TICK = { done: true, doneAt: serverTimestamp(), deviceId: 'device1' };

let rules;

beforeEach(async () => {
  rules = await createRulesEnvironment();
  await rules.seed('tasks/task', {
    ...SCOPE,
    assigneeId: 'agent',
    title: 'Count',
    done: false,
    doneAt: null,
  });
});

function updateTask({ firestore }, changes) {
  return updateDoc(doc(firestore, 'tasks/task'), changes);
}

test('only its assignee ticks a task', async () => {
  expect(
    await rules.listAllowedCallers((caller) => updateTask(caller, TICK))
  ).toEqual(['agent']);
});

test('its assignee unticks a task', async () => {
  await updateTask(rules.callers.agent, TICK);
  expect(
    await isAllowed(
      updateTask(rules.callers.agent, { ...TICK, done: false, doneAt: null })
    )
  ).toBe(true);
});

test.each([
  ['a time of its own', { doneAt: new Date(0) }],
  ['another device', { deviceId: 'device2' }],
  ['a new title', { title: 'Rest' }],
  ['an indicator credit', { kpiCredit: {} }],
])('a tick with %s is denied', async (_name, changes) => {
  expect(
    await isAllowed(updateTask(rules.callers.agent, { ...TICK, ...changes }))
  ).toBe(false);
});

describe('with the field module off', () => {
  beforeEach(() => rules.seed('workspaces/network1', { fieldEnabled: false }));

  test.each(['checkIns', 'kpis', 'tasks', 'tickets', 'ticketPositions'])(
    'nobody reads %s',
    async (name) => {
      await rules.seed(`${name}/record`, { ...SCOPE, userId: 'agent' });
      expect(
        await rules.listAllowedCallers(({ firestore }) =>
          getDoc(doc(firestore, name, 'record'))
        )
      ).toEqual([]);
    }
  );

  test('nobody ticks a task', async () => {
    expect(
      await rules.listAllowedCallers((caller) => updateTask(caller, TICK))
    ).toEqual([]);
  });
});

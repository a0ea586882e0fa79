// Every write in the app: how to reach it, how to send it, and the audit action
// that it must produce exactly once.
import { createTask } from '../../../functions/field/createTask';
import { createTicket } from '../../../functions/field/createTicket';
import { flagMovement } from '../../../functions/movements/flagMovement';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getByTestId,
  getCheckbox,
  getText,
  openTab,
  setSwitch,
} from '../../support/browser';
import { buildRow, buildSupply } from '../../support/rows';

export const TYPED_TEXT = 'Typed before the fault';

async function openMovement(page, network) {
  const { id } = await network.addMovement({
    type: 'cashHandover',
    amount: '1000',
  });
  await openTab(page, 'Movements');
  await getByTestId(page, 'movement')
    .getByText('Cash handover')
    .first()
    .click();
  return id;
}

async function openAnomaly(page, network, rows) {
  await network.importRows(rows);
  await openTab(page, 'Transactions');
  await getText(page, /^Anomaly$/)
    .first()
    .click();
}

function openSupply(page, network) {
  return openAnomaly(page, network, [buildSupply({ reference: 'S1' })]);
}

function openConflict(page, network) {
  return openAnomaly(page, network, [
    buildRow({ reference: 'C1' }),
    buildRow({ reference: 'C1', amount: '5' }),
  ]);
}

async function openFieldSection(page, name) {
  await openTab(page, 'Field');
  await openTab(page, name);
}

async function openTicket(page, { context, agent, posId }) {
  await createTicket(context, agent, {
    requestId: 'r1',
    posId,
    title: 'Sign',
    description: '',
    position: null,
  });
  await openFieldSection(page, 'Tickets');
  await getByTestId(page, 'ticket').click();
}

function defineButtonSubmit(label) {
  return (page) => getButton(page, label).last().click();
}

/** A write that a button on a detail screen opens in a dialog. */
function defineDialogWrite(
  openDetail,
  label,
  { confirmLabel = label, field } = {}
) {
  return {
    field,
    async open(page, network) {
      await openDetail(page, network);
      await getButton(page, label).click();
    },
    submit: defineButtonSubmit(confirmLabel),
  };
}

const WITH_REASON = { field: 'Reason' };
const WITH_CONFIRMATION = { confirmLabel: 'Confirm' };

export const WRITES = [
  {
    action: 'movement.create',
    role: 'agent',
    field: 'Note (optional)',
    hasDraft: true,
    failureText: 'This movement was not saved',
    async open(page) {
      // After a restart with an unconfirmed save, the form reopens by itself.
      await getButton(page, 'Top-up')
        .or(page.getByRole('tab', { name: 'Top-up' }))
        .click();
      await getButton(page, '500,000').click();
    },
    submit: defineButtonSubmit('Save'),
  },
  {
    action: 'movement.validate',
    ...defineDialogWrite(openMovement, 'Validate'),
  },
  {
    action: 'movement.reject',
    ...defineDialogWrite(openMovement, 'Reject', WITH_REASON),
  },
  {
    action: 'movement.withdraw',
    role: 'agent',
    ...defineDialogWrite(openMovement, 'Withdraw', WITH_REASON),
  },
  {
    action: 'movement.flag',
    ...defineDialogWrite(openMovement, 'Flag', WITH_REASON),
  },
  {
    action: 'movement.clearFlag',
    async open(page, network) {
      await flagMovement(network.context, network.agent, {
        movementId: await openMovement(page, network),
        reason: 'Wrong',
      });
    },
    submit: defineButtonSubmit('Clear the flag'),
  },
  {
    name: 'movement.validate in a batch',
    action: 'movement.validate',
    async open(page, network) {
      await network.addMovement({ type: 'cashHandover', amount: '1000' });
      await network.addMovement({ type: 'cashAdvance', amount: '2000' });
      await openTab(page, 'Movements');
      await getButton(page, 'Validate several').click();
      await getCheckbox(page, 'Cash advance').first().click();
    },
    submit: defineButtonSubmit('Validate 1 movement'),
  },
  {
    action: 'transaction.link',
    async open(page, network) {
      await network.addMovement({
        type: 'topUp',
        amount: '5000000',
        requestId: 'r1',
      });
      await openSupply(page, network);
      await getButton(page, 'Link to a top-up').click();
      await getCheckbox(page, '5,000,000').click();
    },
    submit: defineButtonSubmit('Link'),
  },
  {
    action: 'transaction.recordMovement',
    ...defineDialogWrite(openSupply, 'Record the top-up', WITH_CONFIRMATION),
  },
  {
    action: 'transaction.markOwn',
    ...defineDialogWrite(
      openSupply,
      'The agent’s own transfer',
      WITH_CONFIRMATION
    ),
  },
  {
    action: 'transaction.dismiss',
    ...defineDialogWrite(openSupply, 'Dismiss', WITH_REASON),
  },
  {
    action: 'transaction.accept',
    ...defineDialogWrite(
      openConflict,
      'Accept this version',
      WITH_CONFIRMATION
    ),
  },
  {
    action: 'transaction.discard',
    ...defineDialogWrite(
      openConflict,
      'Keep the first version',
      WITH_CONFIRMATION
    ),
  },
  {
    action: 'statement.share',
    failureText: 'The server cannot be reached',
    async open(page) {
      await openTab(page, 'Statements');
      await getByTestId(page, 'statement').click();
    },
    submit: defineButtonSubmit('Share'),
  },
  {
    action: 'checkIn.create',
    role: 'agent',
    async prepare(page) {
      await setSwitch(page, 'permission', 'denied');
      await openTab(page, 'Field');
      await getButton(page, 'Check in').click();
      await confirmDialog(page, 'Continue');
      await getButton(page, 'Open settings').waitFor();
      await setSwitch(page, 'permission', 'granted');
    },
    open: (page) => openTab(page, 'Field'),
    submit: defineButtonSubmit('Check in'),
  },
  {
    action: 'ticket.create',
    role: 'agent',
    field: 'Title',
    hasDraft: true,
    async open(page) {
      await openFieldSection(page, 'Tickets');
      await getButton(page, 'Create ticket').click();
    },
    submit: defineButtonSubmit('Save'),
  },
  {
    action: 'ticket.comment',
    field: 'Your comment',
    hasDraft: true,
    open: openTicket,
    submit: defineButtonSubmit('Send'),
  },
  {
    action: 'ticket.setStatus',
    open: openTicket,
    submit: (page) => chooseOption(page, 'Change status', 'Resolved'),
  },
  {
    action: 'ticket.assign',
    open: openTicket,
    submit: (page) => chooseOption(page, 'Assign', 'Alpha Camara'),
  },
  {
    action: 'task.create',
    field: 'Title',
    async open(page) {
      await openFieldSection(page, 'Tasks');
      await getButton(page, 'New task').click();
      await chooseOption(page, 'Assigned to', 'Mariama Diallo');
    },
    submit: defineButtonSubmit('Save'),
  },
  {
    action: 'task.complete',
    role: 'agent',
    async open(page, { context, manager, agent }) {
      await createTask(context, manager, {
        requestId: 'r1',
        assigneeId: agent.userId,
        title: 'Count',
        dueDate: '2025-03-01',
      });
      await openFieldSection(page, 'Tasks');
    },
    submit: (page) => getCheckbox(page, 'Count').click(),
  },
  {
    action: 'member.changePassword',
    async open(page, { manager }) {
      await getButton(page, 'Profile').click();
      await getButton(page, 'Change password').click();
      await page.getByLabel('Current password').fill(manager.password);
      await page.getByLabel('New password').fill(`new ${manager.password}`);
      await page.getByLabel('Type it again').fill(`new ${manager.password}`);
    },
    submit: defineButtonSubmit('Save'),
  },
];

// Visits every screen of the app without changing any data. `capture` is called
// on each, and `texts` are the locale's, so the tour runs in either language.
import {
  getButton,
  getByTestId,
  getCheckbox,
  getDialog,
  getField,
  getText,
  openTab,
  signIn,
  submitCode,
  submitCredentials,
  submitWorkspace,
} from '../support/browser';

function goBack({ page, texts }) {
  return getButton(page, texts.common.back).click();
}

function closeTopmost({ page, texts }) {
  return getButton(page, texts.common.close).last().click();
}

/** Captures the detail that `item` opens. A tablet shows it beside the list. */
async function captureDetail(tour, item, name, visitDetail = async () => {}) {
  await item.first().click();
  await tour.capture(name);
  await visitDetail();
  if (await getButton(tour.page, tour.texts.common.back).count()) {
    await goBack(tour);
  }
}

export async function tourSignIn({ page, texts, capture }, member) {
  await page.goto('/app/?device=7C41-E09B-52AF');
  await page.getByRole('textbox').waitFor();
  await capture('workspace');
  await submitWorkspace(page, member);
  await submitCredentials(page, {
    login: crypto.randomUUID().slice(0, 8),
    password: 'wrong',
  });
  await getText(page, texts.refusals.wrongCredentials).waitFor();
  await capture('credentials-refused');
  await submitCredentials(page, member);
  await getField(page, texts.signIn.code).fill('482');
  await capture('code');
  await submitCode(page, member);
  await getText(page, texts.refusals.deviceNotAuthorised).waitFor();
  await capture('device-refused');
}

async function tourMovementForm(tour) {
  const { page, texts, capture } = tour;
  await getButton(page, texts.movements.new).click();
  await getButton(page, texts.common.save).click();
  await capture('movement-form-errors');
  await getField(page, texts.common.amount).fill('1000000000');
  for (const label of [texts.common.affiliation, texts.common.sim]) {
    await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
    await page.getByRole('radio').first().click();
  }
  await capture('movement-form');
  await openTab(page, texts.movements.more);
  await capture('movement-types');
  await closeTopmost(tour);
  await page.context().setOffline(true);
  await capture('movement-form-offline');
  await closeTopmost(tour);
  await capture('movements-offline');
  await getCheckbox(page, texts.movements.filters.flagged).click();
  await capture('movements-error');
  await page.context().setOffline(false);
  await getText(page, texts.common.offline).waitFor({ state: 'detached' });
}

async function tourField(tour) {
  const { page, texts, capture } = tour;
  await openTab(page, texts.field.title);
  await capture('check-in');
  await getButton(page, texts.field.checkIn).click();
  await capture('location-explanation');
  await closeTopmost(tour);
  await openTab(page, texts.field.sections.tickets);
  await capture('tickets');
  await captureDetail(tour, getByTestId(page, 'ticket'), 'ticket');
  await getButton(page, texts.field.createTicket).click();
  await capture('ticket-form');
  await closeTopmost(tour);
  await openTab(page, texts.field.sections.tasks);
  await capture('tasks');
  await openTab(page, texts.field.sections.indicators);
  await capture('indicators');
}

export async function tourAgent(tour, agent) {
  const { page, texts, capture } = tour;
  await signIn(page, agent);
  await capture('home');
  await captureDetail(
    tour,
    getByTestId(page, 'affiliation-card').getByRole('button'),
    'balance'
  );
  await openTab(page, texts.transactions.title);
  await capture('transactions');
  const validated = getByTestId(page, 'transaction').filter({
    hasText: texts.statuses.validated,
  });
  await captureDetail(tour, validated, 'transaction');
  await openTab(page, texts.movements.title);
  await capture('movements-pending');
  await getCheckbox(page, texts.movements.filters.validated).click();
  await capture('movements-validated');
  await captureDetail(tour, getByTestId(page, 'movement'), 'movement');
  await tourMovementForm(tour);
  await openTab(page, texts.statements.title);
  await capture('statements');
  await getByTestId(page, 'statement').first().click();
  await captureDetail(tour, page.getByAltText('Page 1'), 'statement');
  await tourField(tour);
  await captureDetail(
    tour,
    getButton(page, texts.profile.title),
    'profile',
    async () => {
      await getButton(page, texts.profile.changePassword).click();
      await capture('password-form');
      await closeTopmost(tour);
    }
  );
}

export async function tourManager(tour, manager) {
  const { page, texts, capture } = tour;
  await signIn(page, manager);
  await capture('manager-home');
  await getButton(page, texts.balances.collect).first().click();
  await getField(page, texts.common.amount).fill('2000000');
  await capture('collection-form');
  await closeTopmost(tour);

  await openTab(page, texts.movements.title);
  await capture('manager-movements');
  await getButton(page, texts.movements.actions.validate).first().click();
  await capture('validation');
  await closeTopmost(tour);
  await getButton(page, texts.movements.actions.reject).first().click();
  await getButton(getDialog(page), texts.movements.actions.reject).click();
  await capture('rejection');
  await closeTopmost(tour);
  await getButton(page, texts.movements.validateSeveral).click();
  await getCheckbox(page, texts.common.selectAll).click();
  await capture('batch-validation');
  await closeTopmost(tour);

  await openTab(page, texts.transactions.title);
  await getButton(page, texts.transactions.status).click();
  await page.getByRole('radio', { name: texts.statuses.anomaly }).click();
  await capture('anomalies');
  await captureDetail(
    tour,
    getByTestId(page, 'transaction'),
    'anomaly',
    async () => {
      await getButton(page, texts.transactions.link.receive).click();
      await capture('link');
      await closeTopmost(tour);
    }
  );

  await openTab(page, texts.statements.title);
  await capture('manager-statements');
  await getButton(page, texts.periods.custom).click();
  await capture('period-form');
  await closeTopmost(tour);
  await page
    .getByRole('button', { name: new RegExp(`^${texts.roles.agent}`) })
    .click();
  await capture('agent-picker');
  await closeTopmost(tour);
  await openTab(page, texts.field.title);
  await capture('manager-check-ins');
  await openTab(page, texts.field.sections.tasks);
  await getButton(page, texts.field.createTask).click();
  await capture('task-form');
}

export async function tourEmptyWorkspace(
  { page, texts, capture },
  administrator
) {
  await signIn(page, administrator);
  await capture('empty-home');
  for (const name of ['transactions', 'movements', 'statements']) {
    await openTab(page, texts[name].title);
    await capture(`empty-${name}`);
  }
}

import { readFile } from 'node:fs/promises';
import { getTestStack } from './testStack';

async function readLatestCode({ address }) {
  const messages = await (await fetch(getTestStack().inboxUrl)).json();
  return messages.find(({ to }) => to.endsWith(address)).text.match(/\d{6}/)[0];
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name });
}

/** Screens under the current one stay mounted, so this skips hidden matches. */
export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getByTestId(scope, testId) {
  return scope.getByTestId(testId).filter({ visible: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getDialog(page) {
  return page.getByRole('dialog').last();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the field or chip whose text starts with `label`, and picks an option. */
export async function chooseOption(page, label, option) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();
  await page.getByRole('radio', { name: option }).click();
}

export async function submitWorkspace(page, { workspace }) {
  await page.getByRole('textbox').fill(workspace);
  await page.keyboard.press('Enter');
}

export async function submitCredentials(page, { login, password }) {
  await page.locator('[autocomplete=username]').fill(login);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
}

export async function submitCode(page, member) {
  const codeInput = page.locator('[autocomplete=one-time-code]');
  await codeInput.waitFor();
  await codeInput.fill(await readLatestCode(member));
  await page.getByRole('button').last().click();
}

/** Goes through the three steps, in any language. */
export async function submitSignIn(page, member, path = '/app/') {
  await page.goto(`${path}?device=${member.deviceId}`);
  await submitWorkspace(page, member);
  await submitCredentials(page, member);
  await submitCode(page, member);
}

export async function signIn(page, member, path = '/app/') {
  await submitSignIn(page, member, path);
  await page
    .locator('[autocomplete=one-time-code]')
    .waitFor({ state: 'detached' });
}

/** Opens a page in the member's existing session, without the three steps. */
export async function openSession(page, member, path = '/app/') {
  const { deviceId: device, customToken, localSession } = member;
  const session = JSON.stringify({ customToken, localSession });
  await page.goto(`${path}?${new URLSearchParams({ device, session })}`);
  await page.waitForURL((url) => !url.searchParams.has('session'));
}

/** Waits until no spinner is left, including one that replaces another. */
export async function waitUntilLoaded(page) {
  const spinner = page.getByRole('progressbar', { name: /Loading|Chargement/ });
  do {
    await spinner.first().waitFor({ state: 'detached' });
    await page.waitForTimeout(300);
  } while (await spinner.count());
}

/** Lists what the app has asked of the stand-in phone. */
export async function listDeviceEvents(page, type) {
  const events = await page.evaluate(() => window.deviceEvents);
  return events
    .filter((event) => event.type === type)
    .map(({ detail }) => detail);
}

export function setSwitch(page, name, value) {
  return page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [`switch.${name}`, value]
  );
}

export async function confirmDialog(page, label) {
  await getButton(getDialog(page), label).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function readDownload(page, button) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button.click(),
  ]);
  return readFile(await download.path());
}

/** Lists texts from top to bottom. A recycling list does not keep that order in the DOM. */
export function listTextsByPosition(items) {
  return items.evaluateAll((elements) =>
    elements
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top
      )
      .map((element) => element.textContent)
  );
}

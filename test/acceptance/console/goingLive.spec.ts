import { randomUUID } from 'node:crypto';
import { runOperate } from '../../scripts/operateProcess';
import { createPhoneNumber } from '../../support/network';
import {
  chooseOption,
  expect,
  getButton,
  getByTestId,
  getDialog,
  getText,
  submitCode,
  submitSignIn,
  test,
} from '../fixtures';
import { confirmDialog, fillFields, getRow, openLink } from './support';

async function finishFirstSignIn(page, member) {
  await getButton(page, 'It is authorised: send a code').click();
  await submitCode(page, member);
  const newPassword = randomUUID();
  await page.getByLabel('New password').fill(newPassword);
  await page.getByLabel('Type it again').fill(newPassword);
  await getButton(page, 'Continue').click();
}

test('a network goes from the operator’s command to an agent’s Home, until the device is revoked', async ({
  context,
  page,
}) => {
  const workspace = `live-${randomUUID().slice(0, 8)}`;
  const administrator = {
    workspace,
    login: 'hawa',
    address: createPhoneNumber(),
    deviceId: 'AAAA-0000-0001',
  };
  const agent = {
    workspace,
    login: 'fanta',
    address: createPhoneNumber(),
    deviceId: 'BBBB-0000-0002',
  };
  await page.setViewportSize({ width: 1360, height: 860 });

  await test.step('the operator admits the first administrator', async () => {
    const { login, address: contact, deviceId: device } = administrator;
    const { password } = await runOperate(['create-workspace'], {
      workspace,
      login,
      contact,
      name: 'Réseau Fouta',
      administrator: 'Hawa Bangoura',
    });
    await submitSignIn(page, { ...administrator, password }, '/console/');
    await expect(getText(page, device)).toBeVisible();
    await runOperate(['authorise-device'], { workspace, login, device });
    await finishFirstSignIn(page, administrator);
  });

  await test.step('the administrator creates a branch and a point of sale', async () => {
    await openLink(page, 'Branches');
    await getButton(page, 'New branch').click();
    await fillFields(page, { Name: 'Agence de Labé' });
    await confirmDialog(page, 'Save');
    await openLink(page, 'Points of sale');
    await getButton(page, 'New point of sale').click();
    await fillFields(page, { Name: 'Grand Marché' });
    await chooseOption(page, 'Branch', 'Agence de Labé');
    await confirmDialog(page, 'Save');
  });

  await test.step('then an agent with an opening balance', async () => {
    await openLink(page, 'Members');
    await getButton(page, 'New member').click();
    await fillFields(page, {
      'Full name': 'Fanta Keïta',
      'Login': agent.login,
      'Phone number or e-mail': `+224 ${agent.address}`,
    });
    await chooseOption(page, 'Point of sale', 'Grand Marché');
    await getButton(page, 'Create').click();
    agent.password = await getText(
      getDialog(page),
      /^\w{4}-\w{4}-\w{4}$/
    ).innerText();
    await confirmDialog(page, 'Done');
    await getButton(page, 'New affiliation').click();
    await fillFields(page, {
      'Operator': 'Orange Money',
      'Cash debt (GNF)': '2 450 000',
      'SIM number': '620 00 45 12',
      'UV stock (GNF)': '3000000',
    });
    await confirmDialog(page, 'Create');
    await expect(getRow(page, 'Orange Money')).toContainText('2,450,000');
  });

  const phone = await context.newPage();
  await test.step('the agent’s phone asks, is authorised and shows Home', async () => {
    await openLink(page, 'Devices');
    await submitSignIn(phone, agent);
    await getButton(getRow(page, agent.deviceId), 'Authorise').click();
    await fillFields(page, { Label: 'Itel A70' });
    await confirmDialog(page, 'Authorise');
    await finishFirstSignIn(phone, agent);
    await expect(getByTestId(phone, 'large-amount')).toHaveText('2,450,000');
  });

  await getButton(getRow(page, 'Itel A70'), 'Revoke').click();
  await confirmDialog(page, 'Revoke');
  await expect(getText(phone, 'Your workspace')).toBeVisible({
    timeout: 10_000,
  });
});

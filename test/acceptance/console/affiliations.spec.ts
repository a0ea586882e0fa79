import { getText } from '../../support/browser';
import {
  chooseOption,
  expect,
  getButton,
  getByTestId,
  getDialog,
  test,
} from '../fixtures';
import { confirmDialog, fillFields, getRow, openLink } from './support';

async function openAffiliation(page) {
  await openLink(page, 'Affiliations');
  await openLink(page, 'Mariama Diallo · Orange Money');
}

test('moving a SIM states both debts before it changes them', async ({
  network,
  openConsole,
}) => {
  await network.addAffiliation(await network.addAgent('Fanta Keïta'));
  const page = await openConsole(network.administrator);
  await openAffiliation(page);
  await getButton(page, 'Move').click();
  await chooseOption(page, 'Agent', 'Fanta Keïta');
  await chooseOption(page, 'Affiliation', 'Orange Money');
  await expect(getDialog(page)).toContainText(
    'Fanta Keïta: cash debt goes from 2,000,000 to 5,000,000'
  );
  await confirmDialog(page, 'Move');
  await expect(getByTestId(page, 'statistic').first()).toContainText(
    '−1,000,000'
  );
});

test('a change of terms appears in the filtered audit log', async ({
  network,
  openConsole,
}) => {
  const page = await openConsole(network.administrator);
  await openAffiliation(page);
  await getButton(page, 'Edit terms').click();
  await fillFields(page, { 'Commission share': '72,5' });
  await confirmDialog(page, 'Save');
  await openLink(page, 'Audit log');
  await chooseOption(page, 'Person', 'Hawa Bangoura');
  await chooseOption(page, 'Action', 'Terms changed');
  await expect(getRow(page, 'Hawa Bangoura')).toContainText(
    'Commission share: 80% → 72.5%'
  );
  await expect(page.getByRole('row')).toHaveCount(2);
});

test('a form that is edited after a lost reply is not reported as saved', async ({
  network,
  openConsole,
}) => {
  const page = await openConsole(network.administrator);
  await openAffiliation(page);
  await getButton(page, 'Add a SIM').click();
  await fillFields(page, {
    'SIM number': '620000009',
    'UV stock (GNF)': '100',
  });
  await page.route(
    '**/administration',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 }
  );
  await getButton(page, 'Save').click();
  await getText(page, 'may or may not have been done').waitFor();

  await fillFields(page, { 'UV stock (GNF)': '1000' });
  await getButton(page, 'Save').click();

  await expect(getDialog(page)).toContainText('Another SIM has this number');
});

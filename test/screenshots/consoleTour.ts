import { getButton, getDialog, signIn } from '../support/browser';
import { buildOrangeFile } from '../support/operatorFiles';
import { buildRow, buildSupply } from '../support/rows';

const PAGE_NAMES = [
  'members',
  'devices',
  'branches',
  'pointsOfSale',
  'affiliations',
  'feed',
  'monthEnd',
  'targets',
  'verification',
  'auditLog',
  'imports',
];
const DETAIL_NAMES = { members: 'member', affiliations: 'affiliation' };

function buildSampleFile() {
  const at = new Date(Math.floor(Date.now() / 1000) * 1000).toISOString();
  const rows = [
    buildSupply({
      account: '620000001',
      direction: 'send',
      counterpart: '620000002',
      at,
    }),
    buildSupply({ at }),
    buildRow({ commission: '190.00', at }),
    buildRow({ account: '620999999', at }),
  ];
  return {
    name: 'orange.csv',
    mimeType: 'text/csv',
    buffer: buildOrangeFile(rows, { headAccount: '620000001' }),
  };
}

/** Captures the dialog of each distinct button on the page that opens one. */
async function captureDialogs({ page, texts, capture }, pageName) {
  const buttons = page.getByRole('main').locator('[aria-haspopup=dialog]');
  const labels = await buttons.allInnerTexts();
  for (const [index, label] of [...new Set(labels)].entries()) {
    await buttons.nth(labels.indexOf(label)).click();
    await capture(`console-${pageName}-dialog-${index + 1}`);
    await getButton(getDialog(page), texts.common.close).click();
  }
}

export async function tourConsole(tour, administrator) {
  const { page, texts, capture } = tour;
  const openPage = (name) =>
    page
      .getByRole('navigation')
      .getByRole('link', { name: texts.console[name].title })
      .click();
  await signIn(page, administrator, '/console/');
  await page.getByRole('main').getByText(texts.console.roster.title).click();
  await capture('console-roster');
  await page
    .locator('input[type=file]')
    .setInputFiles('test/fixtures/roster/roster.csv');
  await page.getByRole('table').waitFor();
  await capture('console-roster-preview');

  for (const name of PAGE_NAMES) {
    await openPage(name);
    await capture(`console-${name}`);
    await captureDialogs(tour, name);
    if (name in DETAIL_NAMES) {
      await page.getByRole('table').getByRole('link').first().click();
      await capture(`console-${DETAIL_NAMES[name]}`);
      await captureDialogs(tour, DETAIL_NAMES[name]);
    }
  }

  await page
    .getByRole('main')
    .locator('input[type=file]')
    .setInputFiles(buildSampleFile());
  await getButton(page, texts.console.imports.start).waitFor();
  await capture('console-import-preview');
  await page.getByRole('navigation').getByRole('link').last().click();
  await capture('console-profile');
}

import AxeBuilder from '@axe-core/playwright';

/** Checks the open dialogs, or the whole page if there are none. */
export async function listSeriousViolations(page) {
  const hasDialog = (await page.getByRole('dialog').count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .include(hasDialog ? '[role=dialog]' : 'html')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

import AxeBuilder from '@axe-core/playwright';
import { en } from '../../src/locales/en';
import { tourAgent, tourManager, tourSignIn } from '../screenshots/appTour';
import { createExtremeNetwork } from '../screenshots/extremeNetwork';
import { expect, test, waitUntilLoaded } from './fixtures';

for (const [name, runTour, role, colorScheme] of [
  ['sign-in', tourSignIn, 'agent', 'dark'],
  ['an agent’s', tourAgent, 'agent', 'dark'],
  ['a manager’s', tourManager, 'manager', 'light'],
]) {
  test(`axe finds nothing serious on ${name} screens`, async ({
    page,
    serverContext,
  }) => {
    test.slow();
    const network = await createExtremeNetwork(serverContext);
    const findings = [];
    async function capture(screenName) {
      await waitUntilLoaded(page);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical') {
          findings.push(`${screenName}: ${id}: ${nodes[0].html}`);
        }
      }
    }
    await page.emulateMedia({ colorScheme });
    await runTour({ page, texts: en, capture }, network[role]);
    expect(findings).toEqual([]);
  });
}

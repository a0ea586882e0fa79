import { tourAgent, tourManager, tourSignIn } from '../screenshots/appTour';
import { tourConsole } from '../screenshots/consoleTour';
import { createExtremeNetwork } from '../screenshots/extremeNetwork';
import { TOUR_TEXTS } from '../screenshots/tourTexts';
import { listSeriousViolations } from '../support/accessibility';
import { expect, test, waitUntilLoaded } from './fixtures';

for (const [name, runTour, role, colorScheme, width = 390] of [
  ['sign-in', tourSignIn, 'agent', 'dark'],
  ['an agent’s', tourAgent, 'agent', 'dark'],
  ['a manager’s', tourManager, 'manager', 'light'],
  ['the console’s', tourConsole, 'administrator', 'light', 1360],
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
      const violations = await listSeriousViolations(page);
      findings.push(
        ...violations.map((violation) => `${screenName}: ${violation}`)
      );
    }
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await runTour({ page, texts: TOUR_TEXTS.en, capture }, network[role]);
    expect(findings).toEqual([]);
  });
}

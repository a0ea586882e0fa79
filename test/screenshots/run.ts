// Writes a screenshot of every screen and state to build/screenshots/<variant>/.
// Arguments select variants by name.
import { chromium } from '@playwright/test';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createSampleNetworks } from '../../dev/sample/createSampleNetworks';
import { runWithCleanup } from '../../dev/stack/cleanup';
import {
  createEmulatorContext,
  runWithoutTriggers,
} from '../../dev/stack/emulatorContext';
import { BUILD_DIRECTORY } from '../../scripts/lib/paths';
import { waitUntilLoaded } from '../support/browser';
import { getLaunchOptions } from '../support/chromium';
import { startTestStack } from '../support/startTestStack';
import {
  tourAgent,
  tourEmptyWorkspace,
  tourManager,
  tourSignIn,
} from './appTour';
import { tourConsole } from './consoleTour';
import { createExtremeNetwork } from './extremeNetwork';
import { scaleText } from './scaleText';
import { TOUR_TEXTS } from './tourTexts';
import { VARIANTS } from './variants';

async function createTour(
  browser,
  baseURL,
  { name, viewport, colorScheme, locale, fontScale }
) {
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    locale,
  });
  const directory = path.join(BUILD_DIRECTORY, 'screenshots', name);
  await rm(directory, { recursive: true, force: true });
  let screenshotCount = 0;
  async function capture(screenName) {
    await waitUntilLoaded(page);
    if (fontScale) {
      await scaleText(page, fontScale);
      await waitUntilLoaded(page);
    }
    screenshotCount += 1;
    const fileName = `${String(screenshotCount).padStart(2, '0')}-${screenName}.png`;
    await page.screenshot({
      path: path.join(directory, fileName),
    });
  }
  return { page, capture, texts: TOUR_TEXTS[locale] };
}

runWithCleanup(async (registerCleanup) => {
  const stack = await startTestStack(registerCleanup);
  const context = createEmulatorContext(stack);
  const [logins, extreme] = await runWithoutTriggers(stack, () =>
    Promise.all([createSampleNetworks(context), createExtremeNetwork(context)])
  );
  const sample = {
    agent: logins[0],
    manager: logins[1],
    administrator: logins[2],
  };
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    handleSIGINT: false,
  });
  registerCleanup(() => browser.close());

  const selectedNames = process.argv.slice(2);
  for (const variant of VARIANTS) {
    if (selectedNames.length > 0 && !selectedNames.includes(variant.name)) {
      continue;
    }
    const tour = await createTour(browser, stack.webUrl, variant);
    const members = variant.isExtreme ? extreme : sample;
    await tourSignIn(tour, members.agent);
    await tourAgent(tour, members.agent);
    await tourManager(tour, members.manager);
    await tourEmptyWorkspace(tour, logins.at(-1));
    if (variant.consoleViewport) {
      await tour.page.setViewportSize(variant.consoleViewport);
      await tourConsole(tour, members.administrator);
    }
    await tour.page.close();
    console.log(`Wrote build/screenshots/${variant.name}`);
  }
});

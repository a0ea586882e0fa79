// Writes a screenshot of every screen and state to build/screenshots/<variant>/.
// Arguments select variants by name.
import path from 'node:path';
import { chromium } from '@playwright/test';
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
import { TOUR_TEXTS } from './tourTexts';

const VARIANTS = [
  {
    name: 'phone-dark-en',
    width: 390,
    height: 844,
    colorScheme: 'dark',
    locale: 'en',
  },
  {
    name: 'small-light-fr',
    width: 320,
    height: 640,
    colorScheme: 'light',
    locale: 'fr',
  },
  {
    name: 'small-extreme',
    width: 320,
    height: 640,
    colorScheme: 'dark',
    locale: 'fr',
    isExtreme: true,
  },
  {
    name: 'tablet-light-en',
    width: 1024,
    height: 768,
    colorScheme: 'light',
    locale: 'en',
  },
];

async function createTour(
  browser,
  baseURL,
  { name, width, height, colorScheme, locale }
) {
  const page = await browser.newPage({
    baseURL,
    viewport: { width, height },
    colorScheme,
    locale,
  });
  let screenshotCount = 0;
  async function capture(screenName) {
    await waitUntilLoaded(page);
    screenshotCount += 1;
    const fileName = `${String(screenshotCount).padStart(2, '0')}-${screenName}.png`;
    await page.screenshot({
      path: path.join(BUILD_DIRECTORY, 'screenshots', name, fileName),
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
    await tourConsole(tour, members.administrator);
    await tour.page.close();
    console.log(`Wrote build/screenshots/${variant.name}`);
  }
});

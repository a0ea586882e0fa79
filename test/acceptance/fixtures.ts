import { writeFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { createEmulatorContext } from '../../dev/stack/emulatorContext';
import { listTextsByPosition, openSession } from '../support/browser';
import { createServedNetwork } from '../support/network';
import { getTestStack } from '../support/testStack';

export * from '../support/browser';
export { expect };

export function expectItems(items, patterns) {
  return expect
    .poll(() => listTextsByPosition(items))
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

export const test = base.extend({
  serverContext: [
    ({}, provide) => provide(createEmulatorContext(getTestStack())),
    { scope: 'worker' },
  ],

  networkOptions: [{}, { option: true }],

  network: async ({ serverContext, networkOptions }, provide) =>
    provide(await createServedNetwork(serverContext, networkOptions)),

  /** Fails the test on any uncaught error, and attaches the pages' logs to a failure. */
  context: async ({ context }, provide, testInfo) => {
    const errors = [];
    context.on('weberror', (webError) => errors.push(webError.error().message));
    await provide(context);
    if (testInfo.status !== 'passed') {
      const messages = await Promise.all(
        context.pages().map((page) => page.consoleMessages())
      );
      const path = testInfo.outputPath('console.log');
      await writeFile(
        path,
        messages
          .flat()
          .map((message) => message.text())
          .join('\n')
      );
      await testInfo.attach('console', { path });
    }
    expect(errors).toEqual([]);
  },

  openApp: ({ context }, provide) =>
    provide(async (member) => {
      const page = await context.newPage();
      await openSession(page, member);
      return page;
    }),

  openConsole: ({ context }, provide) =>
    provide(async (member) => {
      const page = await context.newPage();
      await page.setViewportSize({ width: 1360, height: 860 });
      await openSession(page, member, '/console/');
      return page;
    }),
});

import AxeBuilder from '@axe-core/playwright';
import { expect, getButton, getDialog, getField } from '../fixtures';

export function openLink(page, name) {
  return page.getByRole('link', { name, exact: true }).first().click();
}

export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

export async function fillFields(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await getField(getDialog(page), label).fill(value);
  }
}

/** Presses the dialog's button and waits for the dialog to close. */
export async function confirmDialog(page, label) {
  await getButton(getDialog(page), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations).toEqual([]);
}

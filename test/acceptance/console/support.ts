import { getDialog, getField } from '../fixtures';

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

export { confirmDialog } from '../../support/browser';

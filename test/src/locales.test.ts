import { createTranslator } from '../../src/locales';
import { en } from '../../src/locales/en';
import { fr } from '../../src/locales/fr';

function listPlaceholders(texts) {
  return typeof texts === 'string'
    ? (texts.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(texts).map(([key, value]) => [
          key,
          listPlaceholders(value),
        ])
      );
}

test('French and English have the same keys and placeholders', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

test('zero is singular in French', () => {
  expect(
    createTranslator('fr').t('movements.validateCount', { count: 0 })
  ).toBe('Valider 0 mouvement');
});

import type { Language } from '../language';

const PERCENTAGE = /^(\d{1,3})(?:[.,](\d{1,2}))?\s*%?$/;

/** Converts `12,5` or `12.5 %` to basis points. Other text gives NaN, which schemas refuse. */
export function parsePercentage(text: string): number {
  const [, whole, fraction = ''] = PERCENTAGE.exec(text.trim()) ?? [];
  return Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
}

export function formatPercentage(
  basisPoints: number,
  language: Language
): string {
  const digits = String(basisPoints / 100);
  return language === 'fr'
    ? `${digits.replace('.', ',')}\u00a0%`
    : `${digits}%`;
}

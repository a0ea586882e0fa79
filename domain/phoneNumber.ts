const GUINEAN_NUMBER = /^(?:\+224|00224|224)?(\d{9})$/;

/** Returns the 9 national digits of a Guinean number as typed, or null. */
export function parsePhoneNumber(text: string): string | null {
  return GUINEAN_NUMBER.exec(text.replace(/[\s.()/-]/g, ''))?.[1] ?? null;
}

/** Returns the key that matches an operator account or a number to its SIM. */
export function normalizeAccount(account: string): string {
  return parsePhoneNumber(account) ?? account.replace(/\s/g, '').toUpperCase();
}

export function maskPhoneNumber(nationalNumber: string): string {
  return `••• •• ${nationalNumber.slice(-4, -2)} ${nationalNumber.slice(-2)}`;
}

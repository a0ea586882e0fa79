import { maskPhoneNumber } from '../phoneNumber';
import type { Contact } from '../records';

/** Chooses the channel of a typed address. A schema then validates it. */
export function buildContact(address: string): Contact {
  return { channel: address.includes('@') ? 'email' : 'sms', address };
}

export function maskContact({ channel, address }: Contact): string {
  return channel === 'sms'
    ? maskPhoneNumber(address)
    : address.replace(/^(.).*@/, '$1•••@');
}

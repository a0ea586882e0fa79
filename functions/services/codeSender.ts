import type { Contact } from '../../domain/records';
import { createKannelSender, type KannelSettings } from './kannelSender';
import { createMailSender, type SmtpSettings } from './mailSender';

export interface CodeMessage {
  subject: string;
  text: string;
}

/** Resolves once the relay has accepted the message, and rejects otherwise. */
export type CodeSender = (
  address: string,
  message: CodeMessage
) => Promise<void>;

export type CodeSenders = Partial<Record<Contact['channel'], CodeSender>>;

export interface CodeDeliverySettings {
  smtp?: SmtpSettings;
  kannel?: KannelSettings;
}

export function createCodeSenders({
  smtp,
  kannel,
}: CodeDeliverySettings): CodeSenders {
  return {
    email: smtp && createMailSender(smtp),
    sms: kannel && createKannelSender(kannel),
  };
}

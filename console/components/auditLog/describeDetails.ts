import { formatPercentage } from '../../../domain/administration/percentage';
import { formatSerializedSlots } from '../../../domain/administration/workingHours';
import type { Language } from '../../../domain/language';
import { formatAmount } from '../../../domain/money';
import type {
  AuditDetails,
  LineSource,
  TicketStatus,
} from '../../../domain/records';
import type { Role } from '../../../domain/scope';
import { joinParts } from '../../../src/utils/text';
import type { ConsoleText } from '../../hooks';
import type { ConsoleTexts } from '../../locales/en';

type DetailName = keyof ConsoleTexts['auditLog']['details'];

function formatValue(
  name: DetailName,
  value: AuditDetails[string] | undefined,
  t: ConsoleText,
  language: Language
): string {
  const text = String(value ?? '');
  if (text === '') {
    return '—';
  }
  switch (name) {
    case 'amount':
    case 'volume':
    case 'commission':
    case 'cashDebt':
    case 'savings':
    case 'uvStock':
    case 'creditLimit':
    case 'lowStockThreshold':
      return formatAmount(text, language);
    case 'commissionShareBps':
    case 'savingsRateBps':
      return formatPercentage(Number(value), language);
    case 'role':
      return t(`roles.${text as Role}`);
    case 'ticketStatus':
      return t(`statuses.${text as TicketStatus}`);
    case 'type':
      return t(`sources.${text as LineSource}`);
    case 'workingHours':
      return formatSerializedSlots(text, language);
    case 'fieldEnabled':
      return t(value ? 'console:auditLog.on' : 'console:auditLog.off');
    default:
      return text;
  }
}

/** Lists the details that have a label, in the labels' order. Ids have none. */
export function describeDetails(
  details: AuditDetails,
  t: ConsoleText,
  language: Language
): string {
  const labels = t('console:auditLog.details', { returnObjects: true });
  const parts = (Object.keys(labels) as DetailName[]).map((name) => {
    const before = details[`${name}Before`];
    const values =
      before === undefined ? [details[name]] : [before, details[name]];
    const texts = values.map((value) => formatValue(name, value, t, language));
    const isPresent = values.some((value) => (value ?? null) !== null);
    return (
      isPresent &&
      t('console:auditLog.detail', {
        label: labels[name],
        value: texts.join(' → '),
      })
    );
  });
  return joinParts(...parts);
}

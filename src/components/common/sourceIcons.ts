import type { LineSource } from '../../../domain/records';
import type { Tone } from '../../App.styles';
import type { IconName } from './AppIcon';

export const SOURCE_ICONS: Record<
  LineSource | 'commission' | 'savingsContribution',
  { icon: IconName; iconTone: Tone }
> = {
  topUp: { icon: 'plus', iconTone: 'accent' },
  cashHandover: { icon: 'cash', iconTone: 'positive' },
  collection: { icon: 'hand-coin-outline', iconTone: 'positive' },
  uvReturn: { icon: 'keyboard-return', iconTone: 'accent' },
  cashAdvance: { icon: 'cash-plus', iconTone: 'warning' },
  savingsPayout: { icon: 'piggy-bank-outline', iconTone: 'warning' },
  periodCommission: { icon: 'percent', iconTone: 'positive' },
  adjustment: { icon: 'tune-variant', iconTone: 'muted' },
  reversal: { icon: 'undo-variant', iconTone: 'danger' },
  send: { icon: 'arrow-top-right', iconTone: 'warning' },
  receive: { icon: 'arrow-bottom-left', iconTone: 'positive' },
  ownTransfer: { icon: 'swap-horizontal', iconTone: 'accent' },
  opening: { icon: 'flag-outline', iconTone: 'muted' },
  carryOver: { icon: 'swap-horizontal', iconTone: 'muted' },
  commission: { icon: 'percent', iconTone: 'positive' },
  savingsContribution: { icon: 'piggy-bank-outline', iconTone: 'accent' },
};

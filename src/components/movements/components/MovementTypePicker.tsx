import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canUseType } from '../../../../domain/movements/movementRights';
import type { MovementType } from '../../../../domain/records';
import { useSession, type FieldBinding } from '../../../hooks';
import { Hint, OptionDialog, SegmentedControl } from '../../common';

const MAIN_TYPES = ['topUp', 'cashHandover', 'collection'] as const;
const OTHER_TYPES = [
  'uvReturn',
  'cashAdvance',
  'savingsPayout',
  'periodCommission',
  'adjustment',
] as const;

export function MovementTypePicker({
  value,
  onChange,
}: FieldBinding<MovementType>): ReactElement {
  const { t } = useTranslation();
  const { actor } = useSession();
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const otherOptions = OTHER_TYPES.filter((type) =>
    canUseType(actor, type)
  ).map((type) => ({
    value: type,
    label: t(`sources.${type}`),
    description: t(`movements.typeHints.${type}`),
  }));
  const otherType = otherOptions.find((option) => option.value === value);
  return (
    <>
      <SegmentedControl<MovementType | 'more'>
        options={[
          ...MAIN_TYPES.map((type) => ({
            value: type,
            label: t(`movements.shortTypes.${type}`),
          })),
          { value: 'more', label: t('movements.more') },
        ]}
        value={otherType ? 'more' : value}
        onChange={(type) =>
          type === 'more' ? setIsMoreOpen(true) : onChange(type)
        }
      />
      {otherType && (
        <Hint
          tone="accent"
          text={`${otherType.label} · ${otherType.description}`}
        />
      )}
      {isMoreOpen && (
        <OptionDialog<MovementType>
          title={t('movements.otherTypes')}
          options={otherOptions}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsMoreOpen(false)}
        />
      )}
    </>
  );
}

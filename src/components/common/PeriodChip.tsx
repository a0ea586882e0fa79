import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  addMonths,
  getMonthPeriod,
  type Period,
} from '../../../domain/calendar';
import { periodSchema } from '../../../domain/schemas';
import { useFormatters, useToday, type FieldBinding } from '../../hooks';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { OptionList } from './OptionDialog';
import { PeriodDialog } from './PeriodDialog';

export function PeriodChip({
  value,
  onChange,
}: FieldBinding<Period | null>): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { today, currentMonth } = useToday();
  const [openDialog, setOpenDialog] = useState<'presets' | 'custom'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const yesterday = addDays(today, -1);
  const presets = [
    { label: t('periods.any'), period: null },
    { label: t('common.today'), period: { start: today, end: today } },
    {
      label: t('common.yesterday'),
      period: { start: yesterday, end: yesterday },
    },
    { label: t('periods.thisMonth'), period: getMonthPeriod(currentMonth) },
    {
      label: t('periods.lastMonth'),
      period: getMonthPeriod(addMonths(currentMonth, -1)),
    },
  ];
  const selected = presets.find(
    ({ period }) => period?.start === value?.start && period?.end === value?.end
  );
  const labels = [...presets.map(({ label }) => label), t('periods.custom')];

  function selectPreset(label: string): void {
    const preset = presets.find((candidate) => candidate.label === label);
    if (preset === undefined) {
      setOpenDialog('custom');
    } else {
      closeDialog();
      onChange(preset.period);
    }
  }

  return (
    <>
      <Chip
        hasMenu
        label={
          value === null
            ? t('periods.title')
            : (selected?.label ?? formatPeriod(value))
        }
        isSelected={value !== null}
        onPress={() => setOpenDialog('presets')}
      />
      {openDialog && (
        <Dialog title={t('periods.title')} onDismiss={closeDialog}>
          <OptionList
            options={labels.map((label) => ({ value: label, label }))}
            value={selected?.label ?? t('periods.custom')}
            onSelect={selectPreset}
          />
          {/* Nested, because iOS presents only one of two sibling modals. */}
          {openDialog === 'custom' && (
            <PeriodDialog
              schema={periodSchema}
              onSelect={onChange}
              onDismiss={closeDialog}
            />
          )}
        </Dialog>
      )}
    </>
  );
}

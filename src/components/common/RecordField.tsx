import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionName } from '../../../domain/records';
import type { FieldBinding } from '../../hooks';
import { Chip } from './Chip';
import { PickerField } from './PickerField';
import { RecordPicker, useRecordLabel } from './RecordPicker';
import type { RecordSource } from './recordSources';

interface RecordChoiceProps<Name extends CollectionName> {
  label: string;
  source: RecordSource<Name>;
}

/** A form field whose value is a record's id, or empty. */
export function RecordField<Name extends CollectionName>({
  label,
  source,
  value,
  error,
  onChange,
}: RecordChoiceProps<Name> & FieldBinding<string>): ReactElement {
  return (
    <PickerField
      label={label}
      error={error}
      valueText={useRecordLabel(source, value || null)}
      renderPicker={(closePicker) => (
        <RecordPicker
          title={label}
          source={source}
          value={value}
          onSelect={(id) => onChange(id ?? '')}
          onDismiss={closePicker}
        />
      )}
    />
  );
}

/** A filter whose value is a record's id, or null for all. */
export function RecordFilterChip<Name extends CollectionName>({
  label,
  source,
  value,
  onChange,
}: RecordChoiceProps<Name> & FieldBinding<string | null>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={useRecordLabel(source, value) ?? label}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPicker
          title={label}
          source={source}
          value={value}
          noneLabel={t('common.all')}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

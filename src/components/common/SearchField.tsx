import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { fontSize, MIN_TOUCH_SIZE, radius, spacing } from '../../App.styles';
import { usePalette, type FieldBinding } from '../../hooks';
import { AppIcon } from './AppIcon';
import { IconButton } from './Button';
import { Row } from './Layout';

interface SearchFieldProps extends FieldBinding<string> {
  label: string;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row style={[styles.field, { backgroundColor: palette.raised }]}>
      <AppIcon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: fontSize.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  error?: string;
  icon?: IconName;
  renderPicker(closePicker: () => void): ReactNode;
}

/** A field whose value is chosen in a dialog. */
export function PickerField({
  label,
  valueText,
  error,
  icon = 'menu-down',
  renderPicker,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable onPress={openPicker}>
        <FieldFrame
          label={label}
          error={error}
          accessory={<AppIcon name={icon} tone="text" size={22} />}
        >
          <AppText tone={valueText === undefined ? 'muted' : 'text'}>
            {valueText ?? t('common.choose')}
          </AppText>
        </FieldFrame>
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { fontSize, type Tone } from '../../App.styles';
import { usePalette } from '../../hooks';

export interface AppTextProps extends TextProps {
  variant?: 'title' | 'heading' | 'body' | 'label' | 'caption';
  tone?: Tone;
  isStrong?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isStrong = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        VARIANT_STYLES[variant],
        isStrong && styles.strong,
        isCentered && styles.centered,
        { color: palette[tone] },
        style,
      ]}
    />
  );
}

const VARIANT_STYLES = {
  title: { fontSize: fontSize.title, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: fontSize.heading, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: fontSize.body, lineHeight: 22 },
  label: { fontSize: fontSize.label, lineHeight: 20 },
  caption: { fontSize: fontSize.caption, lineHeight: 16 },
} as const;

const styles = StyleSheet.create({
  strong: { fontWeight: '500' },
  centered: { textAlign: 'center' },
});

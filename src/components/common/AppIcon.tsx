import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../App.styles';
import { usePalette } from '../../hooks';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decorative: the text or the control around it carries the meaning. */
export function AppIcon({
  name,
  tone = 'muted',
  size = 20,
}: AppIconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[tone]}
    />
  );
}

export function IconDisc({
  size = 40,
  ...iconProps
}: AppIconProps): ReactElement {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.disc, shape, { backgroundColor: palette.raised }]}>
      <AppIcon {...iconProps} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});

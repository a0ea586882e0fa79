import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText } from '../../../src/components/common';
import { usePalette } from '../../../src/hooks';
import type { PositionMapProps } from '../../../src/types/services';

/** Shows the coordinates: map tiles would need a hosted service. */
export function PositionMap({
  lat,
  lng,
  label,
}: PositionMapProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.map, { backgroundColor: palette.raised }]}
    >
      <AppIcon name="map-marker" tone="danger" size={40} />
      <AppText variant="caption" tone="muted">
        {lat.toFixed(5)}, {lng.toFixed(5)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

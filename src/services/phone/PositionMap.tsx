import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { Text, useTheme } from 'react-native-paper';
import type { AppTheme } from '../../App.styles';
import type { PositionMapProps } from '../../types/services';
import { MAPS_API_KEY } from './settings';

// About 500 m.
const SPAN_DEGREES = 0.005;
// Google's map throws a native exception without a key. Apple's needs none.
const IS_MAP_AVAILABLE = Platform.OS === 'ios' || Boolean(MAPS_API_KEY);

export function PositionMap(props: PositionMapProps): ReactElement {
  const { lat: latitude, lng: longitude, label } = props;
  const { dark, palette } = useTheme<AppTheme>();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: palette.raised }]}
    >
      {IS_MAP_AVAILABLE ? (
        <MapView
          liteMode
          toolbarEnabled={false}
          userInterfaceStyle={dark ? 'dark' : 'light'}
          region={{
            latitude,
            longitude,
            latitudeDelta: SPAN_DEGREES,
            longitudeDelta: SPAN_DEGREES,
          }}
          style={StyleSheet.absoluteFill}
        >
          <Marker coordinate={{ latitude, longitude }} />
        </MapView>
      ) : (
        <Text variant="bodyLarge">
          {latitude.toFixed(5)}, {longitude.toFixed(5)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});

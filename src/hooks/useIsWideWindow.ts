import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW_MIN_WIDTH } from '../App.styles';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
}

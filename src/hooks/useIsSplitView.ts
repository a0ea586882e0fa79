import { useWindowDimensions } from 'react-native';
import { SPLIT_VIEW_MIN_WIDTH } from '../App.styles';

export function useIsSplitView(): boolean {
  return useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH;
}

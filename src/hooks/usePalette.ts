import { useTheme } from 'react-native-paper';
import type { AppTheme, Palette } from '../App.styles';

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

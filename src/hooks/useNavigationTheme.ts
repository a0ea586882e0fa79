import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import type { AppTheme } from '../App.styles';

export function useNavigationTheme(): Theme {
  const { dark, palette } = useTheme<AppTheme>();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: palette.accent,
        background: palette.page,
        card: palette.card,
        text: palette.text,
        border: palette.divider,
        notification: palette.danger,
      },
    }),
    [dark, palette]
  );
}

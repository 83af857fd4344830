import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './useTheme';

/** React Navigation's theme, whose background shows during a transition. */
export const useNavigationTheme = () => {
  const { palette, isDark } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: palette.surface },
    }),
    [palette, isDark],
  );
};

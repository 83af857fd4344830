import {
  createTheme,
  ThemeProvider as RneuiThemeProvider,
} from '@rneui/themed';
import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from '../Themes';

const toRneuiColors = palette => ({
  primary: palette.primary,
  secondary: palette.accent,
  background: palette.card,
  divider: palette.line,
  success: palette.success,
  warning: palette.warning,
  error: palette.danger,
});

const buildTheme = (mode, palette) => ({
  palette,
  isDark: mode === 'dark',
  rneuiTheme: createTheme({
    mode,
    lightColors: toRneuiColors(lightPalette),
    darkColors: toRneuiColors(darkPalette),
  }),
});

const LIGHT_THEME = buildTheme('light', lightPalette);
const DARK_THEME = buildTheme('dark', darkPalette);

export const ThemeContext = createContext(LIGHT_THEME);

/** `mode` is 'light', 'dark' or 'system'. */
export const ThemeProvider = ({ mode = 'system', children }) => {
  const systemMode = useColorScheme();
  const activeMode = mode === 'system' ? systemMode : mode;
  const theme = activeMode === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <ThemeContext value={theme}>
      <RneuiThemeProvider theme={theme.rneuiTheme}>
        {children}
      </RneuiThemeProvider>
    </ThemeContext>
  );
};

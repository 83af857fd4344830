import { useContext } from 'react';
import { ThemeContext } from '../Context/ThemeContext';

/** Returns `{ palette, isDark }`. */
export const useTheme = () => useContext(ThemeContext);

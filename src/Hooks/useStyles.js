import { useTheme } from './useTheme';

const stylesByFactory = new WeakMap();

/** Returns `createStyles(palette)`, built once for each palette. Declare `createStyles` at module level. */
export const useStyles = createStyles => {
  const { palette } = useTheme();
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, new Map());
  }
  const stylesByPalette = stylesByFactory.get(createStyles);
  if (!stylesByPalette.has(palette)) {
    stylesByPalette.set(palette, createStyles(palette));
  }
  return stylesByPalette.get(palette);
};

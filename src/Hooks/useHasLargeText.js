import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../Themes';

/** Whether the phone's text size calls for stacking what is normally side by side. */
export const useHasLargeText = () =>
  useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;

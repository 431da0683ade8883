import { PixelRatio } from 'react-native';

/** How much larger than normal the user wants text. */
export const textScale = PixelRatio.getFontScale();

/** Phones scale text themselves. */
export const scaleText = (points) => points;

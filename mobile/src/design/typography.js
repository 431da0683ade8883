import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { scaleText, textScale } from './text-scale';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** When true, things that sit side by side are stacked instead. */
export const isLargeText = textScale > 1.3;

/** Text that is already large, or has no room to wrap, stops growing at this factor. */
const RESTRAINED_GROWTH = 1.3;

function textStyle(fontFamily, fontSize, lineHeight, { letterSpacing = 0, restrained } = {}) {
  const scale = (points) =>
    restrained ? Math.min(scaleText(points), points * RESTRAINED_GROWTH) : scaleText(points);
  return {
    maxGrowth: restrained ? RESTRAINED_GROWTH : undefined,
    style: { fontFamily, fontSize: scale(fontSize), lineHeight: scale(lineHeight), letterSpacing },
  };
}

export const typography = {
  poster: textStyle('Inter_700Bold', 34, 40, { letterSpacing: -0.6, restrained: true }),
  fare: textStyle('Inter_700Bold', 32, 40, { letterSpacing: -0.9, restrained: true }),
  display: textStyle('Inter_700Bold', 28, 34, { letterSpacing: -0.6, restrained: true }),
  title: textStyle('Inter_600SemiBold', 18, 24, { letterSpacing: -0.2 }),
  body: textStyle('Inter_400Regular', 15, 21),
  strong: textStyle('Inter_600SemiBold', 15, 21),
  caption: textStyle('Inter_400Regular', 13, 18),
  label: textStyle('Inter_600SemiBold', 13, 18),
  compact: textStyle('Inter_600SemiBold', 13, 16, { restrained: true }),
  tab: textStyle('Inter_600SemiBold', 12, 16, { letterSpacing: -0.2, restrained: true }),
  credit: textStyle('Inter_400Regular', 10, 14, { restrained: true }),
};

const NORMAL_FONT_PX = 16;

export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_FONT_PX;

/** The web build sets sizes in pixels, which would otherwise ignore the browser's text size. */
export const scaleText = (points) => points * textScale;

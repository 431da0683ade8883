import { Text as PaperText } from 'react-native-paper';
import { colours } from '@/design/tokens';
import { typography } from '@/design/typography';

const FIGURES = { fontVariant: ['tabular-nums'] };

/** `variant` names a style in typography.js, `tone` a colour. `figures` lines digits up. */
export function Text({ variant = 'body', tone = 'text', figures, style, ...props }) {
  const { style: font, maxGrowth } = typography[variant];
  return (
    <PaperText
      maxFontSizeMultiplier={maxGrowth}
      style={[font, { color: colours[tone] }, figures && FIGURES, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, variant = 'title', ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

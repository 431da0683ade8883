import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { colours, radius, shadow, space } from '@/design/tokens';
import { IconCircle } from './icon';
import { Heading, Text } from './text';

/**
 * A glass card. `highlighted` marks a screen's key card, `floating` blurs what lies under it, and
 * `list` suits rows that bring their own spacing.
 */
export function Card({ highlighted, floating, list, style, children, ...props }) {
  return (
    <View
      style={[styles.card, highlighted && styles.highlighted, list && styles.list, style]}
      {...props}
    >
      {floating && <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.glass]} />
      {children}
    </View>
  );
}

export function CardHeader({ icon, tone, title, subtitle, trailing }) {
  return (
    <View style={layout.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={layout.fill}>
        <Heading>{title}</Heading>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.hairline,
    boxShadow: shadow.card,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colours.hairlineBright },
  list: { gap: 0, paddingVertical: space.xs },
  glass: { backgroundColor: colours.glass },
});

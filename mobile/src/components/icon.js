import { StyleSheet, View } from 'react-native';
import { colours, iconSize, radius, tint } from '@/design/tokens';

/** A lucide icon as decoration. The wrapper also keeps it above a gradient on the web. */
export function Icon({ icon: Glyph, tone = 'accent', size = 'md' }) {
  return (
    <View aria-hidden>
      <Glyph color={colours[tone]} size={iconSize[size]} />
    </View>
  );
}

export function IconCircle({ icon, tone = 'accent', large }) {
  return (
    <View style={[styles.circle, large && styles.large, { backgroundColor: tint(tone, 0.12) }]}>
      <Icon icon={icon} tone={tone} size={large ? 'lg' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 38,
    height: 38,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56 },
});

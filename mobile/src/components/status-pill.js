import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { radius, space, tint } from '@/design/tokens';
import { Icon } from './icon';
import { Text } from './text';

export function StatusPill({ label, icon, tone = 'accent', style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tint(tone, 0.12) }, style]}>
      {icon && <Icon icon={icon} tone={tone} size="sm" />}
      <Text variant="label" tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
  },
});

import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, size, space, tint } from '@/design/tokens';

/** The floating tab bar. Each tab's options give its `title` and `icon`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <Card floating role="tablist" style={[styles.bar, { bottom: insets.bottom + space.sm }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const active = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, active && styles.active]}
          >
            <Icon icon={icon} tone={active ? 'accent' : 'muted'} />
            <Text variant="tab" tone={active ? 'text' : 'muted'} numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    height: size.tabBar,
    flexDirection: 'row',
    gap: 0,
    padding: 6,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
  active: { backgroundColor: tint('accent') },
});

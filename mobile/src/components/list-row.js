import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { space } from '@/design/tokens';
import { Icon, IconCircle } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** A tappable row: icon circle, title, subtitle, and a chevron unless `trailing` replaces it. */
export function ListRow({ icon, tone, title, subtitle, trailing, onPress, style, ...props }) {
  return (
    <Touchable onPress={() => onPress()} style={[layout.row, styles.row, style]} {...props}>
      <IconCircle icon={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? <Icon icon={ChevronRight} tone="muted" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs } });

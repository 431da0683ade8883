import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { radius, size } from '@/design/tokens';
import { ActionGradient } from './button';
import { Icon } from './icon';
import { Text } from './text';

export function Brand() {
  return (
    <View style={[layout.row, layout.shrink]}>
      <View style={styles.tile}>
        <ActionGradient />
        <Icon icon={CarTaxiFront} tone="text" size="lg" />
      </View>
      <Text variant="title" numberOfLines={1} style={layout.shrink}>
        Taxi Request
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/design/layout';
import { colours, space } from '@/design/tokens';
import { useConnection } from '@/state/connection';
import { Icon } from './icon';
import { Text } from './text';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { offline, liveLost } = useConnection();
  if (!offline && !liveLost) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      testID="connection-banner"
      style={[layout.tightRow, styles.banner, { paddingTop: insets.top + space.xxs }]}
    >
      <Icon icon={WifiOff} tone="page" size="sm" />
      <Text variant="label" tone="page" style={layout.shrink}>
        {offline ? t('common.noConnection') : t('common.reconnecting')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingBottom: space.xxs,
    backgroundColor: colours.warning,
  },
});

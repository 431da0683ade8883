import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { layout } from '@/design/layout';
import { space } from '@/design/tokens';
import { errorText } from '@/i18n/error-text';
import { Button } from './button';
import { IconCircle } from './icon';
import { Heading, Text } from './text';

/** Fills the place of missing content and says what to do next. `action` is a Button's props. */
export function EmptyState({ icon, tone, title, text, action, ...props }) {
  return (
    <View style={styles.state} {...props}>
      <IconCircle icon={icon} tone={tone} large />
      <Heading style={layout.centredText}>{title}</Heading>
      {!!text && (
        <Text tone="soft" style={layout.centredText}>
          {text}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      icon={error.code === 'offline' ? WifiOff : CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      text={errorText(t, error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
  action: { marginTop: space.xs },
});

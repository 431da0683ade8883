import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { radius, space, tint } from '@/design/tokens';
import { errorText } from '@/i18n/error-text';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

/** A tinted notice. `action` is `{ label, onPress }`. */
export function Banner({ icon = CircleAlert, tone = 'warning', title, text, action, ...props }) {
  return (
    <View style={[styles.banner, { backgroundColor: tint(tone, 0.1) }]} {...props}>
      <Icon icon={icon} tone={tone} />
      <View style={layout.fill}>
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {!!text && (
          <Text variant="caption" tone={title ? 'soft' : 'text'}>
            {text}
          </Text>
        )}
        {action && <Button variant="quiet" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

/** Says why an action failed. Renders nothing without an error. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Banner role="alert" tone="danger" text={errorText(t, error)} action={action} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.sm, borderRadius: radius.md },
  action: { alignSelf: 'flex-start', marginLeft: -space.xs, marginBottom: -space.sm },
});

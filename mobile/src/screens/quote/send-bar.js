import { LIMITS } from '@taxi-request/common';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { colours, radius, size, space } from '@/design/tokens';
import { isLargeText } from '@/design/typography';
import { draftTrip } from '@/state/trip-draft';
import { openRide } from './use-send-request';

export function SendBar({ passengers, canSend, sending }) {
  const { t } = useTranslation();
  return (
    <>
      {canSend && <SendError {...sending} />}
      <View style={styles.bar}>
        <PassengerStepper count={passengers} disabled={sending.isSending} />
        <Button
          label={t('quote.send')}
          disabled={!canSend}
          busy={sending.isSending}
          onPress={sending.send}
          style={!isLargeText && styles.send}
        />
      </View>
    </>
  );
}

function SendError({ error, send }) {
  const { t } = useTranslation();
  if (!error?.activeRide) return <ErrorBanner error={error} onRetry={send} />;
  const action = { label: t('quote.showRide'), onPress: () => openRide(error.activeRide) };
  return <Banner role="alert" text={t('errors.active_ride')} action={action} />;
}

function PassengerStepper({ count, disabled }) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        plain
        icon={Minus}
        label={t('quote.fewerPassengers')}
        disabled={disabled || count <= LIMITS.minPassengers}
        onPress={() => draftTrip({ passengers: count - 1 })}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('quote.passengers', { count })}
        style={styles.count}
      >
        <Icon icon={User} tone="soft" size="sm" />
        <Text variant="strong" figures>
          {count}
        </Text>
      </View>
      <IconButton
        plain
        icon={Plus}
        label={t('quote.morePassengers')}
        disabled={disabled || count >= LIMITS.maxPassengers}
        onPress={() => draftTrip({ passengers: count + 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: isLargeText ? 'column' : 'row', gap: space.xs },
  send: { flex: 1 },
  stepper: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.wash,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});

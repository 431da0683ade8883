import { SECOND_MS } from '@taxi-request/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { layout } from '@/design/layout';

const TICK_MS = 250;

const asClock = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** How long a request stays open, by the server's clock: the phone's may be wrong. */
export function Countdown({ ride: { expiresAt, clockOffsetMs } }) {
  const { t } = useTranslation();
  const deadline = Date.parse(expiresAt) - clockOffsetMs;
  const [seconds, setSeconds] = useState(() => secondsUntil(deadline));

  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsUntil(deadline)), TICK_MS);
    return () => clearInterval(timer);
  }, [deadline]);

  return (
    <View accessible role="timer">
      <Text variant="poster" figures style={layout.centredText}>
        {asClock(seconds)}
      </Text>
      <Text variant="caption" tone="muted" style={layout.centredText}>
        {t('rides.waiting.timeLeft')}
      </Text>
    </View>
  );
}

const secondsUntil = (deadline) => Math.max(0, Math.ceil((deadline - Date.now()) / SECOND_MS));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { colours, radius, space } from '@/design/tokens';
import { useFormat } from '@/i18n/format';

/** The formula's terms, as the lines of a bill. */
export function FareReceipt({ quote: { breakdown, tariff, distanceKm } }) {
  const { t } = useTranslation();
  const { money, rate, decimal } = useFormat();
  const slowNote =
    breakdown.slowMinutes > 0
      ? t('quote.breakdown.slowSum', {
          minutes: decimal(breakdown.slowMinutes),
          rate: rate(tariff.perWaitMinute),
        })
      : t('quote.breakdown.noSlowTraffic');

  return (
    <View testID="receipt" style={styles.receipt}>
      <DetailRow label={t('quote.breakdown.flagFall')} value={money(breakdown.flagFall)} />
      <DetailRow
        label={t('quote.distance')}
        note={t('quote.breakdown.distanceSum', {
          km: decimal(distanceKm),
          rate: rate(tariff.perKm),
        })}
        value={money(breakdown.distance)}
      />
      <DetailRow
        label={t('quote.breakdown.slowTraffic')}
        note={slowNote}
        value={money(breakdown.slowTraffic)}
      />
      {breakdown.supplements.map(({ code, amount }) => (
        <DetailRow key={code} label={t(`quote.supplements.${code}`)} value={money(amount)} />
      ))}
      <Divider />
      <DetailRow emphasised label={t('quote.breakdown.base')} value={money(breakdown.base)} />
      {breakdown.minimumApplied && (
        <DetailRow
          label={t(`quote.breakdown.minimums.${breakdown.minimumApplied}`)}
          note={t('quote.breakdown.minimumNote')}
          value={money(tariff.minimumFare)}
        />
      )}
      <Text variant="caption" tone="muted">
        {t('quote.breakdown.rangeNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: {
    gap: 10,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colours.surface,
  },
});

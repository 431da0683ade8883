import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { layout } from '@/design/layout';
import { space } from '@/design/tokens';
import { useFormat } from '@/i18n/format';

const PLAIN_WARNINGS = ['stand_in_tariff', 'tariff_past_end'];

/** Each is `{ icon, text, warns? }`, the most important first. */
function listNotices(t, format, quote) {
  const { notices, nextTariff, estimatedLegs, via, breakdown } = quote;
  const has = (notice) => notices.includes(notice);
  const warning = (icon, text) => ({ icon, text, warns: true });
  const longestLeg = Math.max(0, ...estimatedLegs.map((leg) => leg.metres));

  return [
    {
      icon: Gauge,
      text: breakdown.fixedFare === null ? t('quote.meterNote') : t('quote.fixedNote'),
    },
    has('toll_road') && warning(Coins, t('quote.notices.toll_road')),
    has('tolls_may_apply') && { icon: Coins, text: t('quote.notices.tolls_may_apply') },
    nextTariff &&
      warning(
        Clock,
        t('quote.notices.tariff_changes_soon', {
          time: format.localTime(nextTariff.startsAtLocal),
          tariff: t(`quote.tariffs.${nextTariff.name}`),
          fare: format.fare(nextTariff),
        }),
      ),
    via.length > 0 && { icon: Route, text: t('quote.via', { roads: via.join(', ') }) },
    has('estimated_leg') &&
      warning(
        Info,
        t('quote.notices.estimated_leg', { distance: format.distance(longestLeg / 1000) }),
      ),
    ...PLAIN_WARNINGS.filter(has).map((notice) => warning(Info, t(`quote.notices.${notice}`))),
  ].filter(Boolean);
}

export function QuoteNotices({ quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.list}>
      {listNotices(t, format, quote).map(({ icon, text, warns }) => (
        <View key={text} style={styles.notice}>
          <Icon icon={icon} tone={warns ? 'warning' : 'muted'} size="sm" />
          <Text
            variant="caption"
            tone={warns ? 'warning' : 'soft'}
            style={[layout.fill, styles.text]}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  notice: { flexDirection: 'row', gap: space.xs },
  text: { marginTop: -1 },
});

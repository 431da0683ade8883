import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaceSearch } from '@/api/places';
import { FullScreenModal } from '@/components/full-screen-modal';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { colours, radius, space } from '@/design/tokens';
import { formatsFor } from '@/i18n/format';
import { placeName, placeWhereabouts } from '@/i18n/place-text';
import { tariffSummary } from './tariff-text';

const SPANISH = 'es';

/** The place was named in the passenger's language, and "Flughafen" is no help to a driver. */
function useSpanishPlace(place) {
  const { data } = usePlaceSearch(place.label, place, {
    language: SPANISH,
    enabled: Boolean(place.label && place.placeId),
  });
  return data?.find(({ placeId }) => placeId === place.placeId) ?? place;
}

/** Large dark type on white, in Spanish, to be read at arm's length in sunlight. */
export function DriverCard({ quote, onClose }) {
  const { t, i18n } = useTranslation();
  const es = i18n.getFixedT(SPANISH);
  const destination = useSpanishPlace(quote.destination);
  const name = placeName(es, destination);
  const { meterNumber } = quote.tariff;
  const isFixed = quote.breakdown.fixedFare !== null;
  const title = t('quote.driverCard.title');

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <Screen back onBack={onClose} title={title} subtitle={t('quote.driverCard.hint')}>
        <View
          testID="driver-card"
          lang={SPANISH}
          accessibilityLanguage={SPANISH}
          tabIndex={0}
          style={styles.card}
        >
          <Part caption={es('quote.driverCard.takeMeTo')} variant="poster" value={name}>
            {placeWhereabouts(destination)}
          </Part>
          <View style={styles.rule} />
          <Part
            caption={es('quote.driverCard.tariff')}
            variant="display"
            value={tariffSummary(es, quote)}
          >
            {meterNumber && es('quote.driverCard.meterShows', { meterNumber })}
          </Part>
          <View style={styles.rule} />
          <Part
            caption={isFixed ? es('quote.fixedFare') : es('quote.approximateFare')}
            variant="display"
            value={formatsFor(SPANISH).fare(quote)}
          >
            {!isFixed && es('quote.meterNote')}
          </Part>
        </View>
      </Screen>
    </FullScreenModal>
  );
}

function Part({ caption, variant, value, children }) {
  return (
    <View accessible style={styles.part}>
      <Text variant="title" tone="ink">
        {caption}
      </Text>
      <Text variant={variant} tone="page">
        {value}
      </Text>
      {!!children && (
        <Text variant="title" tone="page">
          {children}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.gutter,
    padding: space.gutter,
    borderRadius: radius.lg,
    backgroundColor: colours.text,
  },
  part: { gap: space.xxs },
  rule: { height: 1, backgroundColor: colours.soft },
});

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfig } from '@/api/config';
import { serverUrl } from '@/api/server-url';
import { colours, radius, space } from '@/design/tokens';
import { Text } from '../text';
import { MapCanvas } from './map-canvas';
import { MARKER_SIZE } from './map-marker';
import { boundsOf, routeLines } from './scene';

const NOTHING_COVERED = { top: 0, bottom: 0 };
const MARGIN = MARKER_SIZE / 2 + space.xs;

/**
 * The app's one map. It fills its parent.
 * - `route`: anything with `routePolyline` and `estimatedLegs`, such as a quote or an offer.
 * - `pickup`, `destination`, `taxi`: points to mark.
 * - `focus`: `{ points, radiusMetres? }` to keep in view, in place of the route and its ends.
 * - `covered`: how much of the top and bottom lies under other views.
 * - `onMovePin(end, point)` makes the two ends draggable; `onPan(centre)` reports the view's middle.
 */
export function TripMap({
  route,
  pickup,
  destination,
  taxi,
  focus,
  covered = NOTHING_COVERED,
  onMovePin,
  onPan,
}) {
  const { t } = useTranslation();
  const tiles = useConfig().data?.tiles;
  const lines = useMemo(() => (route ? routeLines(route) : []), [route]);

  const markers = Object.entries({ pickup, destination, taxi })
    .filter(([, point]) => point)
    .map(([kind, point]) => ({
      kind,
      point,
      label: t(`common.ends.${kind}`),
      onMove: onMovePin && kind !== 'taxi' ? (moved) => onMovePin(kind, moved) : undefined,
    }));
  const tripPoints = [pickup, destination, ...lines.flatMap((line) => line.points)];
  const bounds = boundsOf((focus?.points ?? tripPoints).filter(Boolean), focus?.radiusMetres);
  const padding = {
    top: covered.top + MARGIN,
    bottom: covered.bottom + MARGIN,
    left: MARGIN + space.sm,
    right: MARGIN + space.sm,
  };

  return (
    <View testID="map" style={[StyleSheet.absoluteFill, styles.map]}>
      <MapCanvas
        label={t('common.map')}
        tiles={tiles && { ...tiles, urlTemplate: serverUrl(tiles.urlTemplate) }}
        lines={lines}
        markers={markers}
        bounds={bounds}
        padding={padding}
        onPan={onPan}
      />
      {tiles && (
        <Text variant="credit" tone="soft" style={[styles.credit, { bottom: covered.bottom + 2 }]}>
          {tiles.attribution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: colours.page, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    right: space.sm,
    paddingHorizontal: space.xxs,
    borderRadius: radius.xs,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
});

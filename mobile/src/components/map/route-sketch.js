import { METRES_PER_DEGREE, metresPerDegreeLng } from '@taxi-request/common';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { MARKER_SIZE, MapMarker } from './map-marker';
import { useFrame } from './use-frame';

/** Maps a point to `[x, y]`, so that the bounds fill the padded frame undistorted. */
function projection({ south, west, north, east }, frame, padding) {
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const aspect = metresPerDegreeLng(middle.lat) / METRES_PER_DEGREE;
  const width = Math.max(1, frame.width - padding.left - padding.right);
  const height = Math.max(1, frame.height - padding.top - padding.bottom);
  const scale = Math.min(width / ((east - west) * aspect), height / (north - south));
  return ({ lat, lng }) => [
    padding.left + width / 2 + (lng - middle.lng) * aspect * scale,
    padding.top + height / 2 - (lat - middle.lat) * scale,
  ];
}

/** The route and its markers with no map under them, where the native map cannot be mounted. */
export function RouteSketch({ label, lines, markers, bounds, padding }) {
  const [frame, onLayout] = useFrame();
  const project = bounds && frame && projection(bounds, frame, padding);
  return (
    <View
      testID="route-sketch"
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onLayout={onLayout}
    >
      {project && (
        <Svg width={frame.width} height={frame.height}>
          {lines.map((line) => (
            <Polyline
              key={line.id}
              points={line.points.map(project).join(' ')}
              fill="none"
              stroke={line.colour}
              strokeWidth={line.width}
              strokeDasharray={line.dash}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
      {project &&
        markers.map(({ kind, point }) => {
          const [left, top] = project(point);
          return (
            <View key={kind} testID={`sketch-${kind}`} style={[styles.marker, { left, top }]}>
              <MapMarker kind={kind} />
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', margin: -MARKER_SIZE / 2 } });

import { useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import { MapMarker } from './map-marker';
import { useFit } from './use-fit';
import { useFrame } from './use-frame';

const CENTRED = { x: 0.5, y: 0.5 };
const TILE_PIXELS = 512;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

export function NativeMap({ label, tiles, lines, markers, bounds, padding, onPan }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const [frame, onLayout] = useFrame();

  useFit({ bounds, padding, frame: ready ? frame : null }, (edgePadding) => {
    const corners = [
      { latitude: bounds.south, longitude: bounds.west },
      { latitude: bounds.north, longitude: bounds.east },
    ];
    map.current.fitToCoordinates(corners, { edgePadding, animated: false });
  });

  return (
    <MapView
      ref={map}
      testID="native-map"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={onLayout}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onPan?.(toPoint(region))}
    >
      {tiles && (
        <UrlTile
          urlTemplate={tiles.urlTemplate}
          maximumNativeZ={tiles.maxZoom}
          tileSize={TILE_PIXELS}
          shouldReplaceMapContent
          zIndex={-1}
        />
      )}
      {lines.map((line) => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(toCoordinate)}
          strokeColor={line.colour}
          strokeWidth={line.width}
          lineDashPattern={line.dash}
        />
      ))}
      {markers.map(({ kind, point, label: markerLabel, onMove }) => (
        <Marker
          key={kind}
          accessibilityLabel={markerLabel}
          coordinate={toCoordinate(point)}
          anchor={CENTRED}
          draggable={Boolean(onMove)}
          onDragEnd={(event) => onMove(toPoint(event.nativeEvent.coordinate))}
        >
          <MapMarker kind={kind} />
        </Marker>
      ))}
    </MapView>
  );
}

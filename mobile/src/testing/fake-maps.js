// Stands in for react-native-maps: plain views that keep their props for a test to read.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const fitToCoordinates = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates }));
  return <View {...props} />;
}

export const Marker = (props) => <View testID="native-marker" {...props} />;
export const Polyline = (props) => <View testID="native-line" {...props} />;
export const UrlTile = (props) => <View testID="native-tiles" {...props} />;

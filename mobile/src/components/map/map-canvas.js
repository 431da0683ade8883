import { hasInteractiveMap } from './map-support';
import { NativeMap } from './native-map';
import { RouteSketch } from './route-sketch';

export function MapCanvas(props) {
  return hasInteractiveMap() ? <NativeMap {...props} /> : <RouteSketch {...props} />;
}

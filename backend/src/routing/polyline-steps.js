import codec from '@googlemaps/polyline-codec';
import { isBackward, segmentOf } from './arcs.js';
import { firstPointOf, lastPointOf } from './shapes.js';

// An encoded polyline is a list of steps from one point to the next, so the steps of consecutive
// arcs, encoded when the map is built, can be joined into a route's line without any arithmetic.

/** Encodes the steps from `origin` through `points`, each `[latE5, lngE5]`. */
export function encodeSteps([originLat, originLng], points) {
  const relative = points.map(([lat, lng]) => [lat - originLat, lng - originLng]);
  return codec.encode(relative, 0);
}

/** The points `first` to `last` of an arc's segment as `[latE5, lngE5]`, in driving order. */
export function pointsOfArc(
  shapes,
  arc,
  first = firstPointOf(shapes, segmentOf(arc)),
  last = lastPointOf(shapes, segmentOf(arc)),
) {
  const points = [];
  for (let point = first; point <= last; point++) {
    points.push([shapes.latE5[point], shapes.lngE5[point]]);
  }
  return isBackward(arc) ? points.reverse() : points;
}

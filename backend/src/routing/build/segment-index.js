import Flatbush from 'flatbush';
import { firstPointOf, lastPointOf } from './shapes.js';

const NODE_SIZE = 16;

/** The bytes of an R-tree of the segments' boxes, in 1e-5 degrees. */
export function indexSegments({ shapes, segmentCount }) {
  if (segmentCount === 0) return new Uint8Array(0);
  const index = new Flatbush(segmentCount, NODE_SIZE, Int32Array);
  for (let segment = 0; segment < segmentCount; segment++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (
      let point = firstPointOf(shapes, segment);
      point <= lastPointOf(shapes, segment);
      point++
    ) {
      west = Math.min(west, shapes.lngE5[point]);
      east = Math.max(east, shapes.lngE5[point]);
      south = Math.min(south, shapes.latE5[point]);
      north = Math.max(north, shapes.latE5[point]);
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return new Uint8Array(index.data);
}

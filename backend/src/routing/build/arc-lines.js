import { GrowableArray } from '../../map/growable-array.js';
import { encodeSteps, pointsOfArc } from '../polyline-steps.js';

/** The encoded steps of arc a are the ASCII `text` from `textStart[a]` to before `textStart[a + 1]`. */
export function encodeArcLines(graph) {
  const text = new GrowableArray(Uint8Array);
  const textStart = new Uint32Array(graph.arcCount + 1);
  for (let arc = 0; arc < graph.arcCount; arc++) {
    if (graph.isOpen(arc)) {
      const points = pointsOfArc(graph.shapes, arc);
      const steps = encodeSteps(points[0], points.slice(1));
      for (let i = 0; i < steps.length; i++) text.push(steps.charCodeAt(i));
    }
    textStart[arc + 1] = text.length;
  }
  return { text: text.toArray(), textStart };
}

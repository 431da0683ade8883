import { reverseOf } from '../arcs.js';
import { ACCESS } from '../rules/access.js';
import { journeySeconds } from '../rules/journey-time.js';
import { drivingWeight, entryWeight } from '../rules/route-choice.js';
import { forEachStretch } from './stretches.js';

/**
 * For each open arc: `seconds` to report, `weight` to choose routes by, and the `entryWeight` that
 * is paid in full however little of the arc is driven.
 */
export function costArcs(graph, surroundingsOf) {
  const costs = {
    seconds: new Float32Array(graph.arcCount),
    weight: new Int32Array(graph.arcCount),
    entryWeight: new Int32Array(graph.arcCount),
  };
  forEachStretch(graph, surroundingsOf, (arc, stretch) => {
    costs.seconds[arc] = journeySeconds(stretch);
    costs.weight[arc] = drivingWeight(stretch);
    costs.entryWeight[arc] =
      entryWeight(graph.gateAt(graph.tailOf(arc))) + entryWeight(accessEntered(graph, arc));
  });
  return costs;
}

/** An arc enters its access level where a freer road leads to its start. */
function accessEntered(graph, arc) {
  const access = graph.accessOf(arc);
  if (access === ACCESS.public) return access;
  const isFreer = (other) => graph.accessOf(reverseOf(other)) < access;
  return graph.arcsFrom(graph.tailOf(arc)).some(isFreer) ? access : ACCESS.public;
}

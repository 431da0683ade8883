import { NONE, reverseOf, segmentOf } from '../arcs.js';
import { ROAD_CLASSES } from '../rules/road-classes.js';

/**
 * The junction at an arc's end, for a taxi that takes the straightest way on. Null where there is
 * no junction or no way on.
 * - `profile`: the road that it takes, and `radians`: the turn into it;
 * - `isCrossing`: whether it passes roads on both sides;
 * - `rivalRank`: the rank of the greatest other road that brings traffic in, or NONE.
 */
export function wayAhead(graph, heading, arc) {
  const back = reverseOf(arc);
  const arcs = graph.arcsFrom(graph.headOf(arc));
  if (arcs.length < 3) return null;
  // Negative to the left, positive to the right.
  const turnInto = (other) =>
    ((heading[other] - heading[back] + 2 * Math.PI) % (2 * Math.PI)) - Math.PI;

  let onward = NONE;
  for (const other of arcs) {
    if (other === back || !graph.isOpen(other)) continue;
    if (onward === NONE || Math.abs(turnInto(other)) < Math.abs(turnInto(onward))) onward = other;
  }
  if (onward === NONE) return null;

  const radians = turnInto(onward);
  let passesLeft = false;
  let passesRight = false;
  let rivalRank = NONE;
  for (const other of arcs) {
    if (other === back || other === onward) continue;
    if (turnInto(other) > radians) passesRight = true;
    else passesLeft = true;
    if (!graph.isOpen(reverseOf(other))) continue;
    const { className } = graph.profileOf(segmentOf(other));
    rivalRank = Math.max(rivalRank, ROAD_CLASSES[className].rank);
  }
  const profile = graph.profileOf(segmentOf(onward));
  return { profile, radians: Math.abs(radians), isCrossing: passesLeft && passesRight, rivalRank };
}

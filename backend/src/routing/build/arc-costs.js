import { NONE, backwardArc, forwardArc, isBackward, reverseOf, segmentOf } from '../arcs.js';
import { journeySeconds } from '../rules/journey-time.js';
import { ROAD_CLASSES } from '../rules/road-classes.js';
import { drivingWeight, entryWeight } from '../rules/route-choice.js';
import { radiansTurned } from '../shapes.js';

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
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const profile = graph.profileOf(segment);
    const { builtUp, cityTraffic } = surroundingsOf(segment);
    const radians = radiansTurned(graph.shapes, segment);
    for (const arc of [forwardArc(segment), backwardArc(segment)]) {
      if (!graph.isOpen(arc)) continue;
      const stretch = {
        profile,
        limitKmh: profile.limitKmh[Number(isBackward(arc))],
        metres: graph.metres[segment],
        radiansTurned: radians,
        builtUp,
        cityTraffic,
        crossingRank: crossingRank(graph, arc),
      };
      costs.seconds[arc] = journeySeconds(stretch);
      costs.weight[arc] = drivingWeight(stretch);
      costs.entryWeight[arc] = weightOfEntering(graph, arc);
    }
  }
  return costs;
}

const rankOf = (graph, arc) => ROAD_CLASSES[graph.profileOf(segmentOf(arc)).className].rank;

/** The rank of the road that an arc meets at its end, leaving out the one that it carries on as. */
function crossingRank(graph, arc) {
  let highest = NONE;
  let second = NONE;
  for (const other of graph.arcsFrom(graph.headOf(arc))) {
    if (other === reverseOf(arc)) continue;
    const rank = rankOf(graph, other);
    second = Math.max(second, Math.min(highest, rank));
    highest = Math.max(highest, rank);
  }
  return second;
}

function weightOfEntering(graph, arc) {
  const junction = graph.tailOf(arc);
  const access = graph.accessOf(arc);
  const leavesFreerRoad = graph
    .arcsFrom(junction)
    .some((other) => graph.accessOf(reverseOf(other)) < access);
  return entryWeight(graph.gateAt(junction)) + (leavesFreerRoad ? entryWeight(access) : 0);
}

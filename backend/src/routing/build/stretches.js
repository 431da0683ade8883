import { NONE, backwardArc, forwardArc, isBackward, reverseOf, segmentOf } from '../arcs.js';
import { ROAD_CLASSES } from '../rules/road-classes.js';
import { angleBetween, firstPointOf, headingsAlong, lastPointOf } from './shapes.js';
import { wayAhead } from './way-ahead.js';

/**
 * Calls `visit(arc, stretch)` for each open arc, with what the rules of time and choice ask about:
 * - `profile`, `limitKmh`, `metres`, `hasSignal`, and its surroundings;
 * - `bendRadians`: its bends, left and right added up;
 * - `turnInRadians`: the gentlest turn by which it can be entered;
 * - `meeting`: whether a 'greater', 'equal' or 'lesser' road has to be met at its end, else null;
 * - `ahead`: the straightest way on from there (see way-ahead.js).
 */
export function forEachStretch(graph, surroundingsOf, visit) {
  const { heading, bendRadians } = measureShapes(graph);

  function gentlestTurnInto(arc) {
    let radians = Math.PI;
    for (const other of graph.arcsFrom(graph.tailOf(arc))) {
      if (other === arc || !graph.isOpen(reverseOf(other))) continue;
      radians = Math.min(radians, Math.PI - angleBetween(heading[arc], heading[other]));
    }
    return radians;
  }

  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const profile = graph.profileOf(segment);
    const { builtUp, cityTraffic, roadDensity } = surroundingsOf(segment);
    for (let arc = forwardArc(segment); arc <= backwardArc(segment); arc++) {
      if (!graph.isOpen(arc)) continue;
      visit(arc, {
        profile,
        limitKmh: profile.limitKmh[Number(isBackward(arc))],
        metres: graph.metres[segment],
        hasSignal: graph.hasSignal[arc] === 1,
        builtUp,
        cityTraffic,
        roadDensity,
        bendRadians: bendRadians[segment],
        turnInRadians: gentlestTurnInto(arc),
        meeting: roadMet(graph, arc),
        ahead: wayAhead(graph, heading, arc),
      });
    }
  }
}

/** The heading on which each arc sets off, and how far each segment bends. */
function measureShapes({ shapes, segmentCount, arcCount }) {
  const heading = new Float32Array(arcCount);
  const bendRadians = new Float32Array(segmentCount);
  for (let segment = 0; segment < segmentCount; segment++) {
    const headings = headingsAlong(
      shapes,
      firstPointOf(shapes, segment),
      lastPointOf(shapes, segment),
    );
    const arrival = headings[headings.length - 1];
    heading[forwardArc(segment)] = headings[0];
    heading[backwardArc(segment)] = arrival > 0 ? arrival - Math.PI : arrival + Math.PI;
    for (let step = 1; step < headings.length; step++) {
      bendRadians[segment] += angleBetween(headings[step - 1], headings[step]);
    }
  }
  return { heading, bendRadians };
}

const ROUNDABOUT_RANK = ROAD_CLASSES.motorway.rank;

function rankOf(graph, arc) {
  const { isRoundabout, className } = graph.profileOf(segmentOf(arc));
  return isRoundabout ? ROUNDABOUT_RANK : ROAD_CLASSES[className].rank;
}

/** Of the roads at an arc's end, the greatest is taken to be the way on, and the next to cross it. */
function roadMet(graph, arc) {
  let greatest = NONE;
  let next = NONE;
  for (const other of graph.arcsFrom(graph.headOf(arc))) {
    if (other === reverseOf(arc)) continue;
    const rank = rankOf(graph, other);
    next = Math.max(next, Math.min(greatest, rank));
    greatest = Math.max(greatest, rank);
  }
  if (next === NONE) return null;
  const own = rankOf(graph, arc);
  return next > own ? 'greater' : next === own ? 'equal' : 'lesser';
}

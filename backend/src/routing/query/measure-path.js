import { reverseOf, segmentOf } from '../arcs.js';
import { TURNING_ROUND_SECONDS } from '../rules/journey-time.js';

const MAX_MAIN_ROADS = 3;
const MAIN_ROAD_SHARE = 0.1;

/** How much of a path's arc number `index` is driven. */
function shareDriven({ arcs, start, end }, index) {
  return (index === arcs.length - 1 ? end.share : 1) - (index === 0 ? start.share : 0);
}

/** `{ metres, seconds, usesToll, via }` of a path that `PathFinder` found. */
export function measurePath(roads, path) {
  const { arcs } = path;
  const stints = [];
  let stint = null;
  let seconds = 0;
  let usesToll = false;
  for (let index = 0; index < arcs.length; index++) {
    const arc = arcs[index];
    const segment = segmentOf(arc);
    const share = shareDriven(path, index);
    if (share === 0) continue;
    seconds += roads.arcSeconds[arc] * share;
    if (index > 0 && arc === reverseOf(arcs[index - 1])) seconds += TURNING_ROUND_SECONDS;
    usesToll ||= roads.profiles[roads.profile[segment]].isToll;
    if (stint?.label !== roads.label[segment]) {
      stint = { label: roads.label[segment], metres: 0 };
      stints.push(stint);
    }
    stint.metres += roads.metres[segment] * share;
  }
  const metres = stints.reduce((sum, { metres }) => sum + metres, 0);
  return { metres, seconds, usesToll, via: mainRoads(stints, roads.labels, metres) };
}

/** The named roads that carry most of a trip, in the order in which they are first joined. */
function mainRoads(stints, labels, tripMetres) {
  const metresOn = new Map();
  for (const { label, metres } of stints) metresOn.set(label, (metresOn.get(label) ?? 0) + metres);

  const main = [...metresOn.keys()].filter(
    (label) => labels[label] !== '' && metresOn.get(label) >= tripMetres * MAIN_ROAD_SHARE,
  );
  const longest = main
    .toSorted((a, b) => metresOn.get(b) - metresOn.get(a))
    .slice(0, MAX_MAIN_ROADS);
  return main.filter((label) => longest.includes(label)).map((label) => labels[label]);
}

import { haversineMetres } from '@taxi-request/common';
import { GrowableArray } from '../../map/growable-array.js';
import { NONE } from '../arcs.js';
import { ACCESS } from '../rules/access.js';

const E7 = 1e7;
const E7_PER_E5 = 100;

/**
 * Cuts ways into segments at every junction and barrier. Segment s is part of way `way[s]`, and has
 * the points from `pointStart[s]` to before `pointStart[s + 1]`; arc a leaves junction `tail[a]`.
 * Points are kept at the polyline's precision, 1e-5 degrees.
 */
export function cutIntoSegments({ ways, barriers }, locations) {
  const runs = locateWays(ways, locations);
  const barrierAt = new Uint8Array(locations.count);
  for (const { id, access } of barriers) {
    const node = locations.indexOf(id);
    if (node !== NONE) barrierAt[node] = access;
  }
  const isCut = findCuts(runs, barrierAt);

  const junctionAt = new Int32Array(locations.count).fill(NONE);
  const junctionAccess = new GrowableArray(Uint8Array);
  const addJunction = (access) => {
    junctionAccess.push(access);
    return junctionAccess.length - 1;
  };
  const junctionOf = (node) => {
    // Each road ends at a closed barrier in a junction of its own, so nothing leads through.
    if (barrierAt[node] === ACCESS.closed) return addJunction(ACCESS.public);
    if (junctionAt[node] === NONE) junctionAt[node] = addJunction(barrierAt[node]);
    return junctionAt[node];
  };

  const [way, tail, pointStart, latE5, lngE5] = Array.from(
    { length: 5 },
    () => new GrowableArray(Int32Array),
  );
  const metres = new GrowableArray(Float32Array);
  const { latE7, lngE7 } = locations;
  const addSegment = (wayIndex, nodes) => {
    way.push(wayIndex);
    tail.push(junctionOf(nodes[0]));
    tail.push(junctionOf(nodes[nodes.length - 1]));
    metres.push(lengthOf(nodes, locations));
    for (const node of nodes) {
      latE5.push(Math.round(latE7[node] / E7_PER_E5));
      lngE5.push(Math.round(lngE7[node] / E7_PER_E5));
    }
    pointStart.push(latE5.length);
  };

  pointStart.push(0);
  for (const { wayIndex, nodes } of runs()) {
    for (let first = 0, last = 1; last < nodes.length; last++) {
      if (!isCut[nodes[last]]) continue;
      addSegment(wayIndex, nodes.subarray(first, last + 1));
      first = last;
    }
  }

  return {
    count: way.length,
    way: way.toArray(),
    tail: tail.toArray(),
    metres: metres.toArray(),
    shapes: { pointStart: pointStart.toArray(), latE5: latE5.toArray(), lngE5: lngE5.toArray() },
    junctionAccess: junctionAccess.toArray(),
    junctionOfNode: (id) => junctionAt[locations.indexOf(id)] ?? NONE,
  };
}

/** Gives a generator of each way's unbroken runs of nodes: an extract's edge may leave gaps in a way. */
function locateWays(ways, locations) {
  const nodeIds = ways.nodeIds.toArray();
  const located = new Int32Array(nodeIds.length);
  for (let i = 0; i < nodeIds.length; i++) located[i] = locations.indexOf(nodeIds[i]);

  return function* runs() {
    for (let wayIndex = 0, first = 0; wayIndex < ways.nodeCount.length; wayIndex++) {
      const end = first + ways.nodeCount.get(wayIndex);
      for (let i = first; i <= end; i++) {
        if (i < end && located[i] !== NONE) continue;
        if (i - first > 1) yield { wayIndex, nodes: located.subarray(first, i) };
        first = i + 1;
      }
      first = end;
    }
  };
}

function findCuts(runs, barrierAt) {
  const isSeen = new Uint8Array(barrierAt.length);
  const isCut = barrierAt.slice();
  for (const { nodes } of runs()) {
    isCut[nodes[0]] = isCut[nodes[nodes.length - 1]] = 1;
    for (const node of nodes) {
      if (isSeen[node]) isCut[node] = 1;
      isSeen[node] = 1;
    }
  }
  return isCut;
}

function lengthOf(nodes, { latE7, lngE7 }) {
  let metres = 0;
  for (let i = 1; i < nodes.length; i++) {
    const from = nodes[i - 1];
    const to = nodes[i];
    metres += haversineMetres(latE7[from] / E7, lngE7[from] / E7, latE7[to] / E7, lngE7[to] / E7);
  }
  return metres;
}

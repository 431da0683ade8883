import FlatQueue from 'flatqueue';
import { NONE, reverseOf } from '../arcs.js';
import { U_TURN_WEIGHT } from '../rules/route-choice.js';

/**
 * Marks the turn states that need a vertex of their own: those that a ban applies to, and those
 * near enough to one that driving on, turning round and coming back would beat the legal way round.
 * At every other junction a U-turn gains nothing, so it need not be told from other turns.
 */
export function findWatchedStates(graph, costs, turns, bannedPaths) {
  const isWatched = new Uint8Array(turns.count).fill(1, graph.arcCount);

  /** Dijkstra over states from `start`, without U-turns, for as long as `visit` returns true. */
  function explore(start, weightOf, visit) {
    const queue = new FlatQueue();
    const settled = new Set();
    queue.push(start, 0);
    while (queue.length > 0) {
      const weight = queue.peekValue();
      const state = queue.pop();
      if (settled.has(state)) continue;
      settled.add(state);
      if (!visit(state, weight)) return;
      const arrival = turns.lastArcOf(state);
      for (const arc of graph.arcsFrom(graph.headOf(arrival))) {
        if (arc === reverseOf(arrival) || !graph.isOpen(arc)) continue;
        const next = turns.after(state, arc);
        if (next !== NONE) queue.push(next, weight + weightOf(arc));
      }
    }
  }

  const oneWay = (arc) => costs.weight[arc] + costs.entryWeight[arc];
  const thereAndBack = (arc) =>
    graph.isOpen(reverseOf(arc)) ? oneWay(arc) + oneWay(reverseOf(arc)) : Infinity;

  function legalDetour(from, to) {
    let detour = U_TURN_WEIGHT;
    explore(from, oneWay, (state, weight) => {
      if (turns.lastArcOf(state) === to) detour = Math.min(detour, weight - oneWay(to));
      return weight - oneWay(to) < detour;
    });
    return detour;
  }

  for (const path of bannedPaths) {
    const [from, to] = [path[0], path.at(-1)];
    isWatched[from] = 1;
    if (to === reverseOf(from) || !graph.isOpen(to)) continue;
    const detour = legalDetour(from, to);
    for (const start of path.slice(0, -1)) {
      explore(start, thereAndBack, (state, weight) => {
        if (weight <= detour) isWatched[state] = 1;
        return weight <= detour;
      });
    }
  }
  return isWatched;
}

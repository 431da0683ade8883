import { EDGE_SIZE, WEIGHT } from './edge-lists.js';
import { Frontier } from './frontier.js';

// Giving up on a search only adds a shortcut that was not needed; it never makes a route wrong.
const MAX_SETTLED = 400;

/** Finds which paths through a vertex are the only lightest way between its neighbours. */
export class ShortcutFinder {
  #outgoing;
  #incoming;
  #frontier;
  /** For a neighbour that still lacks a witness, the weight of reaching it through the vertex. */
  #weightToBeat;

  constructor(vertexCount, outgoing, incoming) {
    this.#outgoing = outgoing;
    this.#incoming = incoming;
    this.#frontier = new Frontier(vertexCount);
    this.#weightToBeat = new Int32Array(vertexCount);
  }

  /** The shortcuts that removing `vertex` needs, as a flat list of pairs: edge in, edge out. */
  find(vertex) {
    const outgoing = this.#outgoing;
    const incoming = this.#incoming;
    const pairs = [];
    for (let into = incoming.start[vertex]; into < incoming.end[vertex]; into += EDGE_SIZE) {
      const source = incoming.data[into];
      for (let out = outgoing.start[vertex]; out < outgoing.end[vertex]; out += EDGE_SIZE) {
        const through = incoming.data[into + WEIGHT] + outgoing.data[out + WEIGHT];
        if (outgoing.data[out] !== source) this.#weightToBeat[outgoing.data[out]] = through;
      }
      this.#searchWitnesses(source, vertex);
      for (let out = outgoing.start[vertex]; out < outgoing.end[vertex]; out += EDGE_SIZE) {
        if (this.#weightToBeat[outgoing.data[out]] > 0) pairs.push(into, out);
        this.#weightToBeat[outgoing.data[out]] = 0;
      }
    }
    return pairs;
  }

  /** Clears `weightToBeat` for each neighbour that `source` reaches as lightly without `avoided`. */
  #searchWitnesses(source, avoided) {
    const { start, end, data } = this.#outgoing;
    const frontier = this.#frontier;
    const weightToBeat = this.#weightToBeat;
    let limit = this.#heaviestToBeat(avoided);
    frontier.clear();
    frontier.reach(source, 0);

    for (let settled = 0; settled < MAX_SETTLED && frontier.lightest < limit; settled++) {
      const weight = frontier.lightest;
      const vertex = frontier.queue.pop();
      if (weight > frontier.weight[vertex]) continue;
      for (let edge = start[vertex]; edge < end[vertex]; edge += EDGE_SIZE) {
        const next = data[edge];
        const nextWeight = weight + data[edge + WEIGHT];
        if (next === avoided || nextWeight > limit || !frontier.reach(next, nextWeight)) continue;
        if (nextWeight <= weightToBeat[next]) {
          weightToBeat[next] = 0;
          limit = this.#heaviestToBeat(avoided);
        }
      }
    }
  }

  #heaviestToBeat(vertex) {
    const { start, end, data } = this.#outgoing;
    let heaviest = 0;
    for (let edge = start[vertex]; edge < end[vertex]; edge += EDGE_SIZE) {
      heaviest = Math.max(heaviest, this.#weightToBeat[data[edge]]);
    }
    return heaviest;
  }
}

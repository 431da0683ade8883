import FlatQueue from 'flatqueue';

/** Heavier than any route (about two years), yet two of them add up without leaving small integers. */
export const UNREACHED = 2 ** 29 - 1;

/** The working memory of a Dijkstra search, which is cleared in the time that the search took. */
export class Frontier {
  queue = new FlatQueue();
  #reached = [];
  #reachedCount = 0;

  constructor(vertexCount) {
    this.weight = new Int32Array(vertexCount).fill(UNREACHED);
  }

  clear() {
    for (let i = 0; i < this.#reachedCount; i++) this.weight[this.#reached[i]] = UNREACHED;
    this.#reachedCount = 0;
    this.queue.clear();
  }

  /** Queues a vertex if this is the lightest way to it so far, and says whether it was. */
  reach(vertex, weight) {
    if (weight >= this.weight[vertex]) return false;
    this.weight[vertex] = weight;
    this.#reached[this.#reachedCount++] = vertex;
    this.queue.push(vertex, weight);
    return true;
  }

  /** The weight of the next vertex in the queue. */
  get lightest() {
    return this.queue.length > 0 ? this.queue.peekValue() : UNREACHED;
  }
}

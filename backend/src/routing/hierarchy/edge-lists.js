/** An edge is this many numbers in `data`: the vertex at its far end, its weight, its path. */
export const EDGE_SIZE = 3;
export const WEIGHT = 1;
export const PATH = 2;

/** Each vertex's edges, side by side in one array. A list that outgrows its room moves to the end. */
export class EdgeLists {
  #limit;
  #used = 0;

  /** `owners` names the vertex of each edge that will be added at first. */
  constructor(vertexCount, owners) {
    this.start = new Int32Array(vertexCount);
    this.#limit = new Int32Array(vertexCount);
    for (const vertex of owners) this.#limit[vertex] += EDGE_SIZE;
    for (let vertex = 0; vertex < vertexCount; vertex++) {
      this.start[vertex] = this.#used;
      this.#used = this.#limit[vertex] += this.#used;
    }
    this.end = this.start.slice();
    this.data = new Int32Array(this.#used * 2);
  }

  countOf(vertex) {
    return (this.end[vertex] - this.start[vertex]) / EDGE_SIZE;
  }

  /** Adds an edge, or replaces a heavier one to the same vertex. */
  offer(vertex, other, weight, path) {
    let at = this.#find(vertex, other);
    if (at === this.end[vertex]) at = this.#append(vertex);
    else if (this.data[at + WEIGHT] <= weight) return;
    this.data[at] = other;
    this.data[at + WEIGHT] = weight;
    this.data[at + PATH] = path;
  }

  remove(vertex, other) {
    const at = this.#find(vertex, other);
    const last = (this.end[vertex] -= EDGE_SIZE);
    for (let field = 0; field < EDGE_SIZE; field++) this.data[at + field] = this.data[last + field];
  }

  #find(vertex, other) {
    let at = this.start[vertex];
    while (at < this.end[vertex] && this.data[at] !== other) at += EDGE_SIZE;
    return at;
  }

  #append(vertex) {
    if (this.end[vertex] === this.#limit[vertex]) this.#move(vertex);
    this.end[vertex] += EDGE_SIZE;
    return this.end[vertex] - EDGE_SIZE;
  }

  #move(vertex) {
    const length = this.end[vertex] - this.start[vertex];
    const room = 2 * length + EDGE_SIZE;
    if (this.#used + room > this.data.length) {
      const larger = new Int32Array(Math.ceil((this.#used + room) * 1.5));
      larger.set(this.data);
      this.data = larger;
    }
    this.data.copyWithin(this.#used, this.start[vertex], this.end[vertex]);
    this.start[vertex] = this.#used;
    this.end[vertex] = this.#used + length;
    this.#used = this.#limit[vertex] = this.#used + room;
  }
}

import { NONE } from '../arcs.js';

/**
 * What a route must remember to obey the banned paths (an Aho–Corasick automaton over arcs).
 * A state below `arcCount` is that arc, just driven. The others are the starts of banned paths,
 * two or more arcs long, which restrictions via a way need.
 */
export class TurnStates {
  #arcCount;
  #moves = new Map();
  #hasMoves;
  #longStates = [];

  constructor(arcCount, bannedPaths) {
    this.#arcCount = arcCount;
    this.#hasMoves = new Uint8Array(arcCount);
    for (const [first] of bannedPaths) this.#hasMoves[first] = 1;
    // Growing all paths by one arc at a time means that a state's shorter memory already exists.
    let growing = bannedPaths.map((path) => ({ path, state: path[0] }));
    for (let step = 1; growing.length > 0; step++) {
      for (const { path, state } of growing) {
        if (step === path.length - 1) this.#moves.set(this.#key(state, path[step]), NONE);
      }
      growing = growing
        .filter(({ path, state }) => this.after(state, path[step]) !== NONE)
        .map(({ path, state }) => ({ path, state: this.#extend(state, path[step]) }));
    }
  }

  get count() {
    return this.#arcCount + this.#longStates.length;
  }

  lastArcOf(state) {
    return state < this.#arcCount ? state : this.#longStates[state - this.#arcCount].arc;
  }

  /** The state after driving on along `arc`, or NONE if that is banned. */
  after(state, arc) {
    if (state < this.#arcCount && !this.#hasMoves[state]) return arc;
    const own = this.#moves.get(this.#key(state, arc));
    if (state < this.#arcCount) return own ?? arc;
    const inherited = this.after(this.#longStates[state - this.#arcCount].shorter, arc);
    return inherited === NONE ? NONE : (own ?? inherited);
  }

  #extend(state, arc) {
    const key = this.#key(state, arc);
    if (!this.#moves.has(key)) {
      this.#longStates.push({ arc, shorter: this.after(state, arc) });
      this.#moves.set(key, this.count - 1);
    }
    return this.#moves.get(key);
  }

  #key(state, arc) {
    return state * this.#arcCount + arc;
  }
}

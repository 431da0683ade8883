import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const WARM_UP_DRAWS = 16;

/** Repeatable chance. Neighbouring seeds start alike, so the first draws are thrown away. */
export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const next = () => uniformFloat64(generator);
  for (let i = 0; i < WARM_UP_DRAWS; i++) next();

  const below = (limit) => Math.floor(next() * limit);
  return {
    next,
    below,
    chance: (probability) => next() < probability,
    /** From -reach to reach. */
    around: (reach) => (next() * 2 - 1) * reach,
    pick: (items) => items[below(items.length)],
    /** Favours the first items, as a language favours its common words. */
    pickCommon: (items) => items[Math.floor(next() ** 2.5 * items.length)],
    /** The whole number below or above, so that on average it is `value`. */
    round: (value) => Math.floor(value + next()),
    shuffled: (items) =>
      items
        .map((item) => ({ item, key: next() }))
        .sort((a, b) => a.key - b.key)
        .map(({ item }) => item),
  };
}

import { metresBetween, METRES_PER_DEGREE } from '@taxi-request/common';
import { CATEGORIES, CATEGORY } from '../categories.js';
import { meaningOf, weightOf, WEIGHTS } from '../text/vocabulary.js';
import { toWords } from '../text/words.js';

const FARTHEST_DEGREES =
  Math.max(...CATEGORIES.map(({ mergeMetres }) => mergeMetres)) / METRES_PER_DEGREE;
const SAME_SPOT_METRES = 100;
const MAX_NAMES = 20;

// Stations are renamed, and two on one spot are one whatever they are called.
const ANY_STATION = 'any station';

// Each further source that lists a place is a sign that people go there.
const IMPORTANCE_OF_A_TWIN = 0.2;

const KIND_WORDS = CATEGORIES.map(({ words }) => words.split(' '));

/** One place for each set of twins: the best placed of them, under all their names. */
export function mergeDuplicates(places) {
  const seen = new Map();
  const groups = [];
  for (const place of places.toSorted((a, b) => a.lat - b.lat)) {
    const keys = keysOf(place);
    let twins = keys.map((key) => findTwins(seen.get(key) ?? [], place, key)).find(Boolean);
    if (twins) twins.push(place);
    else groups.push((twins = [place]));
    for (const key of keys) {
      if (!seen.has(key)) seen.set(key, []);
      seen.get(key).push({ place, twins });
    }
  }
  return groups.map(merge);
}

/** "Hotel Bella Colina" and "BELLA COLINA Hotel" have one key, and so have "Bella Colina" hotels. */
function keysOf({ names, category }) {
  const keys = names.map((name) => {
    const meaning = meaningOf(toWords(name));
    const isSquare = meaning[0] === 'plaza' && ['street', 'sight'].includes(category.family);
    if (isSquare || category.family === 'street') return `street ${meaning.join(' ')}`;
    const own = meaning.filter((word) => !KIND_WORDS[category.id].includes(word));
    const isTelling = own.some((word) => weightOf(word) === WEIGHTS.distinctive);
    return `${category.family} ${(isTelling ? own : meaning).sort().join(' ') || name}`;
  });
  if (category === CATEGORY.railway) keys.push(ANY_STATION);
  return [...new Set(keys)];
}

/** `namesakes` are in order of latitude, all of them south of the place. */
function findTwins(namesakes, place, key) {
  for (let at = namesakes.length - 1; at >= 0; at--) {
    const { place: other, twins } = namesakes[at];
    if (place.lat - other.lat > FARTHEST_DEGREES) break;
    const hasTwoStreets = place.geometry && twins.some(({ geometry }) => geometry);
    const limit = key === ANY_STATION ? SAME_SPOT_METRES : mergeMetres(place, other);
    if (!hasTwoStreets && metresBetween(place, other) <= limit) return twins;
  }
  return null;
}

/** Two surveyed places far apart are two places; a rough position may well be that far off. */
function mergeMetres(a, b) {
  const metres = Math.max(a.category.mergeMetres, b.category.mergeMetres);
  return a.isRough || b.isRough ? metres : Math.max(SAME_SPOT_METRES, metres / 2);
}

function merge(twins) {
  if (twins.length === 1) return twins[0];
  const byImportance = twins.toSorted((a, b) => b.importance - a.importance || a.ref - b.ref);
  const [foremost] = byImportance;
  const kept =
    byImportance.find(({ geometry }) => geometry) ??
    (foremost.category.family === 'settlement' ? foremost : null) ??
    byImportance.find(({ isRough }) => !isRough) ??
    foremost;
  const all = [kept, ...byImportance];
  return {
    ...kept,
    category: kept.geometry ? kept.category : foremost.category,
    names: [...new Set(all.flatMap(({ names }) => names))].slice(0, MAX_NAMES),
    translations: kept.geometry ? null : all.find((twin) => twin.translations)?.translations,
    streetAddress: all.find((twin) => twin.streetAddress)?.streetAddress,
    importance: foremost.importance + IMPORTANCE_OF_A_TWIN * Math.min(3, twins.length - 1),
  };
}

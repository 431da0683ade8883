// Plane geometry on `{ lat, lng }` points: true enough for a sketch.
import Flatbush from 'flatbush';

const STEPS_PER_SPAN = 14;

const distance = (a, b) => Math.hypot(b.lat - a.lat, b.lng - a.lng);

export const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

/** A smooth line through every stop, which wanders to the side by up to `wander` of each span. */
export function curveThrough(stops, wander) {
  const points = [stops[0]];
  for (let i = 1; i < stops.length; i++) {
    const [from, to] = [stops[i - 1], stops[i]];
    const pull = distance(from, to) / 3;
    const leaving = stepAlong(from, stops[i - 2] ?? from, to, pull);
    const arriving = stepAlong(to, stops[i + 1] ?? to, from, pull);
    for (let step = 1; step < STEPS_PER_SPAN; step++) {
      const t = step / STEPS_PER_SPAN;
      const { lat, lng } = bezier([from, leaving, arriving, to], t);
      const ripple = (Math.sin(9 * t + i * 2.4) + Math.sin(21 * t + i) / 2) / 1.5;
      const aside = wander * Math.sin(Math.PI * t) * ripple;
      points.push({
        lat: lat + aside * (to.lng - from.lng),
        lng: lng - aside * (to.lat - from.lat),
      });
    }
    points.push(to);
  }
  return points;
}

/** The point `length` from `start`, in the direction that leads from `behind` to `ahead`. */
function stepAlong(start, behind, ahead, length) {
  const share = length / distance(behind, ahead);
  return {
    lat: start.lat + (ahead.lat - behind.lat) * share,
    lng: start.lng + (ahead.lng - behind.lng) * share,
  };
}

function bezier(controls, t) {
  if (controls.length === 1) return controls[0];
  return bezier(
    controls.slice(1).map((next, i) => between(controls[i], next, t)),
    t,
  );
}

/** The part of a ring that is nearer to `seed` than to any of `rivals`. Rings here are not closed. */
export function nearestPart(ring, seed, rivals) {
  return rivals.reduce((part, rival) => {
    const lead = (point) => distance(point, rival) ** 2 - distance(point, seed) ** 2;
    return part.flatMap((point, i) => {
      const next = part[(i + 1) % part.length];
      const [here, there] = [lead(point), lead(next)];
      const crossing = here > 0 !== there > 0 ? [between(point, next, here / (here - there))] : [];
      return here > 0 ? [point, ...crossing] : crossing;
    });
  }, ring);
}

/** Gives lines a shared point wherever two cross and `mayJoin(a, b)`. A line has `points`. */
export function joinAtCrossings(lines, mayJoin) {
  const segmentsOfLine = lines.map((line) =>
    line.points.slice(1).map((to, i) => ({ line, from: line.points[i], to, crossings: [] })),
  );
  const segments = segmentsOfLine.flat();
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...boxOf(segment));
  index.finish();

  segments.forEach((a, i) => {
    for (const b of index.search(...boxOf(a), (j) => j > i).map((j) => segments[j])) {
      const point = a.line !== b.line && mayJoin(a.line, b.line) && crossingOf(a, b);
      if (point) for (const { crossings } of [a, b]) crossings.push(point);
    }
  });

  const inOrder = ({ from, to, crossings }) => [
    ...crossings.sort((a, b) => distance(from, a) - distance(from, b)),
    to,
  ];
  return lines.map((line, i) => ({
    ...line,
    points: [line.points[0], ...segmentsOfLine[i].flatMap(inOrder)],
  }));
}

const boxOf = ({ from, to }) => [
  Math.min(from.lng, to.lng),
  Math.min(from.lat, to.lat),
  Math.max(from.lng, to.lng),
  Math.max(from.lat, to.lat),
];

const sideOf = ({ from, to }, point) =>
  (to.lng - from.lng) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lng - from.lng);

function crossingOf(a, b) {
  const [start, end] = [sideOf(b, a.from), sideOf(b, a.to)];
  const crosses = start * end < 0 && sideOf(a, b.from) * sideOf(a, b.to) < 0;
  return crosses ? between(a.from, a.to, start / (start - end)) : null;
}

export function isInside(ring, point) {
  const crossed = ring.filter((from, i) => {
    const to = ring[(i + 1) % ring.length];
    if (from.lat > point.lat === to.lat > point.lat) return false;
    return sideOf({ from, to }, point) > 0 === to.lat > from.lat;
  });
  return crossed.length % 2 === 1;
}

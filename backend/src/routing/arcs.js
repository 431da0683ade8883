// A segment is a stretch of road between two junctions. An arc is a segment driven one way:
// segment s has the arcs 2s (as it is drawn in OSM) and 2s + 1 (against that).

export const forwardArc = (segment) => segment * 2;
export const backwardArc = (segment) => segment * 2 + 1;
export const segmentOf = (arc) => arc >> 1;
export const reverseOf = (arc) => arc ^ 1;
export const isBackward = (arc) => (arc & 1) === 1;

/** No such arc, vertex, junction or network. */
export const NONE = -1;

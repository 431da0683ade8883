// An element's type and id as one number, since the three types reuse each other's ids.

const TYPES = ['node', 'way', 'relation'];

export const osmRef = (type, id) => id * TYPES.length + TYPES.indexOf(type);

/** "way/123", as in the element's address on openstreetmap.org. */
export const formatOsmRef = (ref) =>
  `${TYPES.at(ref % TYPES.length)}/${Math.floor(ref / TYPES.length)}`;

import { METRES_PER_DEGREE } from '@taxi-request/common';

const CELL_DEGREES = 700 / METRES_PER_DEGREE;
const CELLS_PER_ROW = 2 ** 15;

/** The number of the cell, about 700 m across, that holds a point. */
export const cellOf = ({ lat, lng }) =>
  Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);

/** What to add to a cell's number to get itself and each cell that touches it. */
export const NEIGHBOUR_STEPS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

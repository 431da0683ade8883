/** The length of an array that has a slot for every code. */
export const MUNICIPALITY_CODES = 100_000;

/** The index keeps INE codes as numbers; everything else knows them by their five digits. */
export const formatMunicipalityCode = (number) => String(number).padStart(5, '0');

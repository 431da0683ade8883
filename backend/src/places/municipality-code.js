/** The index keeps INE codes as numbers; everything else knows them by their five digits. */
export const formatMunicipalityCode = (number) => String(number).padStart(5, '0');

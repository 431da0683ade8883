import { METRES_PER_DEGREE, metresPerDegreeLng } from '@taxi-request/common';
import { columnOf } from '../lists.js';
import { provinceOf } from '../regions.js';
import { BONUS, NEAR_HALF_METRES } from './costs.js';

/** What a place gains from where it is: `of(index, place)`, which is never more than `most`. */
export function createBias({ isServed, near, province }) {
  const metresPerLng = near ? metresPerDegreeLng(near.lat) : 0;
  return {
    most:
      BONUS.serviceArea +
      BONUS.houseNumber +
      (near ? BONUS.near : 0) +
      (province ? BONUS.postcodeProvince : 0),

    of(index, place) {
      const municipality = index.municipalities[place];
      let bonus = isServed[municipality] * BONUS.serviceArea;
      if (province && provinceOf(municipality) === province) bonus += BONUS.postcodeProvince;
      if (near) {
        const north = (index.latE7[place] / 1e7 - near.lat) * METRES_PER_DEGREE;
        const east = (index.lngE7[place] / 1e7 - near.lng) * metresPerLng;
        bonus += BONUS.near / (1 + Math.sqrt(north * north + east * east) / NEAR_HALF_METRES);
      }
      return bonus;
    },
  };
}

/** A table that `bias.of` reads as it does an index, with one of its places standing for each zone. */
export function sitesOfZones(index) {
  const places = new Uint32Array(index.zoneStarts.length);
  index.zones.forEach((zone, place) => (places[zone] = place));
  const pick = (column) => columnOf(column.constructor, places, (place) => column[place]);
  return {
    municipalities: pick(index.municipalities),
    latE7: pick(index.latE7),
    lngE7: pick(index.lngE7),
  };
}

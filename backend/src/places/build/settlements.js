import { boxAround, metresBetween } from '@taxi-request/common';
import Flatbush from 'flatbush';

export const isSettlement = ({ category }) => category.reachMetres > 0;

/**
 * Gives `settlementsAround(point)`: the `{ settlement, metres, remoteness }` of each that reaches
 * the point, first the one that it lies most clearly in. Remoteness is 1 at the end of its reach.
 */
export function indexSettlements(places) {
  const settlements = places.filter(isSettlement);
  if (settlements.length === 0) return () => [];
  const reaches = new Flatbush(settlements.length);
  for (const settlement of settlements) {
    const { south, west, north, east } = boxAround(settlement, settlement.category.reachMetres);
    reaches.add(west, south, east, north);
  }
  reaches.finish();
  return (point) =>
    reaches
      .search(point.lng, point.lat, point.lng, point.lat)
      .map((id) => {
        const settlement = settlements[id];
        const metres = metresBetween(point, settlement);
        return { settlement, metres, remoteness: metres / settlement.category.reachMetres };
      })
      .filter(({ remoteness }) => remoteness <= 1)
      .sort((a, b) => a.remoteness - b.remoteness);
}

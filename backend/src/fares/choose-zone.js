/**
 * The tariff zone of a trip from one municipality to another: `{ zone, scope, isStandIn }`.
 * `scope` is what the passenger is told, so a trip inside one town is never called interurban.
 */
export function chooseZone(records, area, fromTown, toTown) {
  const urbanZone = records.urbanZoneOf(fromTown);
  if (urbanZone && urbanZone === records.urbanZoneOf(toTown)) {
    return { zone: urbanZone, scope: 'urban', isStandIn: false };
  }

  const staysInTown = fromTown === toTown;
  const isStandIn = staysInTown && hasStandIn(area, fromTown);
  const zone = records.zoneById(isStandIn ? area.standInZone : area.interurbanZone);
  const scope = staysInTown && zone.scope === 'interurban' ? 'single' : zone.scope;
  return { zone, scope, isStandIn };
}

function hasStandIn({ standInZone, standInTowns }, town) {
  return standInZone !== null && (standInTowns.length === 0 || standInTowns.includes(town));
}

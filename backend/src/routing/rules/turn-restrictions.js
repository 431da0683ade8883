import { listsTaxis } from './access.js';

const RESTRICTION_KEYS = [
  'restriction:taxi',
  'restriction:psv',
  'restriction:motorcar',
  'restriction:motor_vehicle',
  'restriction',
];
const RESTRICTION_VALUE = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)$/;

function bindsTaxis(tags) {
  const [type, vehicle] = (tags.type ?? '').split(':');
  if (type !== 'restriction' || listsTaxis(tags.except)) return false;
  return vehicle === undefined || listsTaxis(vehicle);
}

/** `{ isOnly, fromWays, viaNode, viaWays, toWays }` in OSM ids, or null if it binds no taxi. */
export function turnRestriction({ tags, members }) {
  if (!bindsTaxis(tags)) return null;
  const value = RESTRICTION_KEYS.map((key) => tags[key]).find(Boolean) ?? '';
  if (!RESTRICTION_VALUE.test(value)) return null;

  const idsOf = (type, role) =>
    members.filter((member) => member.type === type && member.role === role).map(({ ref }) => ref);
  return {
    isOnly: value.startsWith('only'),
    fromWays: idsOf('way', 'from'),
    viaNode: idsOf('node', 'via')[0],
    viaWays: idsOf('way', 'via'),
    toWays: idsOf('way', 'to'),
  };
}

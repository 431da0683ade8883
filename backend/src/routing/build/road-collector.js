import { GrowableArray } from '../../map/growable-array.js';
import { ACCESS, barrierAccess } from '../rules/access.js';
import { mainRoadLabel, roadProfile } from '../rules/road-profile.js';
import { turnRestriction } from '../rules/turn-restrictions.js';
import { buildRoads } from './build-roads.js';
import { townOf } from './surroundings.js';

/** Keeps one copy of each distinct value, and refers to it by index. */
function createCatalogue() {
  const indexes = new Map();
  const values = [];
  const indexOf = (value, key = value) => {
    if (!indexes.has(key)) indexes.set(key, values.push(value) - 1);
    return indexes.get(key);
  };
  return { values, indexOf };
}

/** The map builder's collector for roads: `finish` writes the files that `openRouter` reads. */
export function createRoadCollector() {
  const profiles = createCatalogue();
  const labels = createCatalogue();
  const ways = {
    profile: new GrowableArray(Int32Array),
    label: new GrowableArray(Int32Array),
    nodeCount: new GrowableArray(Int32Array),
    nodeIds: new GrowableArray(Float64Array),
  };
  const restrictions = [];
  const restrictedWayIds = new Set();
  const wayIndexById = new Map();
  const barriers = [];
  const towns = [];

  return {
    relation(relation) {
      const restriction = turnRestriction(relation);
      if (!restriction) return;
      restrictions.push(restriction);
      const { fromWays, viaWays, toWays } = restriction;
      for (const id of [...fromWays, ...viaWays, ...toWays]) restrictedWayIds.add(id);
    },

    way({ id, tags, refs }, wanted) {
      const profile = tags.highway && roadProfile(tags);
      if (!profile) return;
      if (restrictedWayIds.has(id)) wayIndexById.set(id, ways.profile.length);
      ways.profile.push(profiles.indexOf(profile, Object.values(profile).join()));
      ways.label.push(labels.indexOf(mainRoadLabel(tags)));
      ways.nodeCount.push(refs.length);
      ways.nodeIds.pushAll(refs);
      wanted.add(refs);
    },

    node(node) {
      const access = barrierAccess(node.tags);
      if (access !== ACCESS.public) barriers.push({ id: node.id, access });
      const town = townOf(node);
      if (town) towns.push(town);
    },

    finish(context) {
      const collected = { ways, wayIndexById, restrictions, barriers, towns };
      return buildRoads(
        { ...collected, profiles: profiles.values, labels: labels.values },
        context,
      );
    },
  };
}

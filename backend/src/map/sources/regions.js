const AUTONOMOUS_COMMUNITIES = [
  'andalucia',
  'aragon',
  'asturias',
  'cantabria',
  'castilla-la-mancha',
  'castilla-y-leon',
  'cataluna',
  'ceuta',
  'extremadura',
  'galicia',
  'islas-baleares',
  'la-rioja',
  'madrid',
  'melilla',
  'murcia',
  'navarra',
  'pais-vasco',
  'valencia',
];

/** Each region that can be downloaded, and its folder on Geofabrik's server. */
export const REGION_FOLDERS = new Map([
  ['spain', 'europe'],
  ['canary-islands', 'africa'],
  ...AUTONOMOUS_COMMUNITIES.map((name) => [name, 'europe/spain']),
]);

/** Geofabrik's "spain" has the Balearics but not the Canaries. */
export const WHOLE_COUNTRY = ['spain', 'canary-islands'];

/** The region that a person means by "Andalucía" or "europe/spain", if any. */
export function regionNamed(typed) {
  const plain = typed.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replaceAll(' ', '-');
  for (const [region, folder] of REGION_FOLDERS) {
    if (plain === region || plain === `${folder}/${region}`) return region;
  }
  return null;
}

import { LANGUAGES } from '@taxi-request/common';

const MAX_NAME_LENGTH = 120;
const MAX_NAMES = 16;

const STOP_NUMBER = /^\d+ ?- ?/;
// Bungalows and shop units are often "named" by their doors.
const DOOR_NUMBER = /^\d{1,3}(\W+\d{1,3})*$/;

const OTHER_NAME_KEYS = [...LANGUAGES, 'ca', 'gl', 'eu']
  .map((language) => `name:${language}`)
  .concat('short_name', 'alt_name', 'loc_name', 'official_name', 'int_name', 'old_name', 'iata')
  .concat(LANGUAGES.map((language) => `alt_name:${language}`));

/** A name fit to show, or undefined: one that lost letters in a wrong encoding is none. */
export function cleanName(text) {
  if (!text || text.length > MAX_NAME_LENGTH || text.includes('\ufffd')) return undefined;
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return name ? name.normalize() : undefined;
}

/** A name, and each half of one in two languages, such as "Alacant/Alicante". */
export function withHalves(name) {
  const halves = name.split(/ ?\/ ?/);
  return halves.length === 2 && halves.every(({ length }) => length > 3)
    ? [name, ...halves]
    : [name];
}

/** All that an element is called, its own name first; empty when it has none. */
export function namesOf(tags) {
  const own = cleanName(
    tags.highway === 'bus_stop' ? tags.name?.replace(STOP_NUMBER, '') : tags.name,
  );
  if (!own || DOOR_NUMBER.test(own)) return [];
  const names = new Set(withHalves(own));
  for (const key of OTHER_NAME_KEYS) {
    for (const name of tags[key]?.split(';') ?? []) names.add(cleanName(name) ?? own);
  }
  return [...names].slice(0, MAX_NAMES);
}

/** `{ en?, es?, de? }`: the names in the app's languages that differ from the local one; or null. */
export function translationsOf(tags) {
  const translations = LANGUAGES.map((language) => [
    language,
    cleanName(tags[`name:${language}`]),
  ]).filter(([, name]) => name && name !== tags.name);
  return translations.length > 0 ? Object.fromEntries(translations) : null;
}

// Spanish speakers turn Catalan street names into Spanish as they type: "Rosellón" for "Rosselló".

const ENDINGS = [
  [/([oai])no?$/, '$1'],
  [/dad$/, 'tat'],
  [/ado$/, 'at'],
  [/que$/, 'c'],
  [/[oe]$/, ''],
  [/as$/, 'es'],
  [/os$/, 's'],
];
const SOUNDS = [
  [/(?<=[aeiou])s(?=[aeiou])/, 'ss'],
  [/(?<=[aeiou])n(?=[aeiou])/, 'ny'],
  [/z(?=[aou])/, 'c'],
  [/ue/, 'o'],
  [/ie/, 'e'],
];

const withOneOf = (changes) => (word) => [
  word,
  ...changes.map(([spanish, catalan]) => word.replace(spanish, catalan)),
];

/** How a Spanish word may be spelt in Catalan. Most guesses are no word, and so find nothing. */
export function catalanSpellingsOf(word) {
  const spellings = new Set(withOneOf(ENDINGS)(word).flatMap(withOneOf(SOUNDS)));
  spellings.delete(word);
  return [...spellings];
}

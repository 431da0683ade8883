import { provinceOf } from '../regions.js';
import { toWords } from '../text/words.js';

const POSTCODE = /\b(?:e-|c\.?p\.? ?)?((?:0[1-9]|[1-4]\d|5[0-2])\d{3})\b/i;
const COUNTRY = /,\s*(?:espa[ñn]a|espanya)\W*$|(?<=\S[\s,]+)(?:spain|spanien)\W*$/i;
const COUNTRY_AFTER_POSTCODE = /(?<!\bde)\s(?:espa[ñn]a|espanya)\W*$/i;

const REQUEST =
  /^\s*(?:take me|taxi|go|drive|ll[eé]v[ae]me|ir|fahrt|bitte)\s+(?:to|a|al|nach|zum|zur)\s+(?=\S)/i;
const COORDINATES = /^\W*?(\d{2}[.,]\d{3,})\s*[,;\s]\s*(-?\d{1,2}[.,]\d{3,})\W*$/;

/** The `{ lat, lng }` of a query such as "36.7213, -4.4214", as map apps share them; else null. */
export function parseCoordinates(text) {
  const [lat, lng] =
    text
      .match(COORDINATES)
      ?.slice(1)
      .map((number) => Number(number.replace(',', '.'))) ?? [];
  return lat <= 90 ? { lat, lng } : null;
}

/** The parts of an address that help a postman but not a map, and what each is replaced by. */
const ADDRESS_NOISE = [
  // "s/n", and "nº" before a number
  [/\b(?:s\/n[º°]?|sin n[uú]mero)(?!\p{L})/giu, ' '],
  [/\b(?:n\.?[º°o]|nr|n[uú]m(?:ero)?|number)\.? ?(?=\d)/gi, ' '],
  // Floor and door, which come after the house number: "5º 1ª", "3º B", "piso 2", "bajo izq."
  [
    /(?<=\d.*)\b\d{1,2}\.? ?(?:[º°ª]|(?:er|r|n|t|nd|rd|th)\b)[ -]*(?:[a-h]\b|\d[aª]?(?!\d))?/gi,
    ' ',
  ],
  [
    /(?<=\d.*)\b(?:piso|planta|puerta|pta|esc|escalera|bloque|portal|local|apto|apt|flat|floor)\b\.? ?(?:\d+\w?|[a-h])\b/gi,
    ' ',
  ],
  [
    /(?<=\d\w?[\s,-]+)(?:(?:bajos?|baixos|[aá]tico?|entlo|entresuelo|pral|izq(?:da|uierda)?|dcha|derecha)(?!\p{L})[\s.]*)+(?:[a-h]\b)?/giu,
    ' ',
  ],
  // "64/66" is number 64, "12 B" is "12B", and "Larios4" is "Larios 4"
  [/\b(\d{1,4})[a-z]? ?[-/] ?\d{1,4}\b/gi, '$1'],
  [/\b(\d{1,4})[ -]?(bis\b|[a-h](?=\s*(?:,|$)))/gi, '$1$2'],
  [/(\p{L}{4})(\d)/gu, '$1 $2'],
];

/**
 * `{ parts, province }`: the words of each comma-separated part of a query, without what only the
 * post needs, and the province that its postcode names (0 when it has none).
 */
export function parseQuery(text) {
  let rest = text.normalize().replace(/[\n\r;|]/g, ',');
  const postcode = rest.match(POSTCODE)?.[1];
  rest = rest.replace(REQUEST, '').replace(COUNTRY, '');
  if (postcode) rest = rest.replace(POSTCODE, ',').replace(COUNTRY_AFTER_POSTCODE, '');
  for (const [noise, replacement] of ADDRESS_NOISE) rest = rest.replace(noise, replacement);
  return {
    parts: rest
      .split(',')
      .map(toWords)
      .filter((words) => words.length > 0),
    province: postcode ? provinceOf(postcode) : 0,
  };
}

import { provinceOf } from '../regions.js';
import { toWords } from '../text/words.js';

const POSTCODE = /\b(?:e-|c\.?p\.? ?)?((?:0[1-9]|[1-4]\d|5[0-2])\d{3})\b/i;
const COUNTRY = /,\s*(?:espa[ñn]a|espanya)\W*$|(?<=\S[\s,]+)(?:spain|spanien)\W*$/i;
const COUNTRY_AFTER_POSTCODE = /(?<!\bde)\s(?:espa[ñn]a|espanya)\W*$/i;

const REQUEST =
  /^\s*(?:take me|taxi|go|drive|ll[eé]v[ae]me|ir|fahrt|bitte)\s+(?:to|a|al|nach|zum|zur)\s+(?=\S)/i;
const STARS = /\b[1-5] ?(?:\*+|(?:stars?|sterne|estrellas)\b)/gi;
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

const anyOf = (words) => `(?:${words.replaceAll(' ', '|')})`;
const ORDINAL = `\\d{1,2}\\.? ?(?:[º°ª]|${anyOf('er r n t nd rd th')}\\b)`;
const UNIT = anyOf('piso planta puerta pta esc escalera bloque portal local apto apt flat floor');
const FLOOR = anyOf(
  'bajos? baixos [aá]tico? entlo entresuelo pral izq izqda izquierda dcha derecha',
);

/** What helps a postman but not a map. Floor and door count only after a house number. */
const POSTAL_DETAILS = [
  /\b(?:s\/n[º°]?|sin n[uú]mero)(?!\p{L})/giu,
  // "nº 4"
  /\b(?:n\.?[º°o]|nr|n[uú]m(?:ero)?|number)\.? ?(?=\d)/gi,
  // "5º 1ª", "3º B"
  new RegExp(`(?<=\\d.*)\\b${ORDINAL}[ -]*(?:[a-h]\\b|\\d[aª]?(?!\\d))?`, 'gi'),
  // "piso 2", "puerta B"
  new RegExp(`(?<=\\d.*)\\b${UNIT}\\b\\.? ?(?:\\d+\\w?|[a-h])\\b`, 'gi'),
  // "bajo izq."
  new RegExp(`(?<=\\d\\w?[ ,-]+)(?:${FLOOR}(?!\\p{L})[ .]*)+(?:[a-h]\\b)?`, 'giu'),
];

/** "64/66" is number 64, "12 B" is "12B", and "Larios4" is "Larios 4". */
const tidyNumbers = (text) =>
  text
    .replace(/\b(\d{1,4})[a-z]? ?[-/] ?\d{1,4}\b/gi, '$1')
    .replace(/\b(\d{1,4})[ -]?(bis\b|[a-h](?= *(?:,|$)))/gi, '$1$2')
    .replace(/(\p{L}{4})(\d)/gu, '$1 $2');

/**
 * `{ parts, province }`: the words of each comma-separated part of a query, without what only the
 * post needs, and the province that its postcode names (0 when it has none).
 */
export function parseQuery(text) {
  let rest = text
    .normalize()
    .replace(/[\n\r;|]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
  const postcode = rest.match(POSTCODE)?.[1];
  rest = rest.replace(REQUEST, '').replace(STARS, '').replace(COUNTRY, '');
  if (postcode) rest = rest.replace(POSTCODE, ',').replace(COUNTRY_AFTER_POSTCODE, '');
  for (const detail of POSTAL_DETAILS) rest = rest.replace(detail, ' ');
  return {
    parts: tidyNumbers(rest)
      .split(',')
      .map(toWords)
      .filter((words) => words.length > 0),
    province: postcode ? provinceOf(postcode) : 0,
  };
}

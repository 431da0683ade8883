import { METER_EXTRAS, TARIFF_NAMES, TARIFF_STANDINGS } from '@taxi-request/common';
import { TIMEZONES } from '../fares/local-time.js';
import * as cell from './cells.js';
import { date, days, timeOfDay } from './time-cells.js';

const { euros, listOf, oneOf, optional, slug, text } = cell;

const KIND_BY_NAME = { day: 'day', night: 'night', weekend_night: 'night' };
const LANDMARK_KINDS = ['port', 'station', 'trade_fair', 'mountain'];

/** Spain's regions, and the Canary islands that have a holiday of their own. */
const HOLIDAY_REGIONS = [
  ...'AN AR AS CB CE CL CM CN CT EX GA IB MC MD ML NC PV RI VC'.split(' '),
  ...'CN-EH CN-FU CN-GC CN-LA CN-LG CN-LP CN-TE'.split(' '),
];

const municipalities = listOf(cell.municipality);
const position = { lat: cell.latitude, lng: cell.longitude };
const validity = { validFrom: optional(date), validUntil: optional(date) };
const provenance = {
  source: text,
  sourceYear: optional(cell.year),
  standing: oneOf(TARIFF_STANDINGS),
  notes: optional(text),
};

const isBlank = (value) => value === null || value.length === 0;

/** A rule for one record: it gives a sentence when the record breaks it. */
const allOrNone =
  (...columns) =>
  (record) =>
    new Set(columns.map((column) => isBlank(record[column]))).size > 1 &&
    `Fill in all of ${columns.join(', ')}, or none.`;

const endsAfterItBegins = ({ validFrom, validUntil }) =>
  validFrom && validUntil && validUntil < validFrom && 'validUntil is before validFrom.';

/**
 * The operator's tables. `key` names the columns that identify a record, `summary` those that
 * `list` shows beside them, and `rules` what must hold between a record's cells.
 */
export const TABLES = [
  {
    name: 'tariffs',
    about: 'prices by zone, days and hours',
    key: ['zone', 'band', 'validFrom'],
    summary: ['days', 'from', 'to', 'flagFall', 'perKm', 'perWaitHour', 'minimumFare', 'standing'],
    columns: {
      zone: slug,
      band: slug,
      ...validity,
      name: oneOf(TARIFF_NAMES.filter((name) => name !== 'fixed')),
      kind: oneOf(['day', 'night']),
      days,
      from: timeOfDay,
      to: timeOfDay,
      flagFall: euros,
      perKm: cell.eurosPerKm,
      perWaitHour: euros,
      minimumFare: euros,
      airportSupplement: euros,
      airportMinimum: optional(euros),
      group5to6: optional(euros),
      group7to8: optional(euros),
      shortTripKm: optional(cell.kilometres),
      shortTripFlagFall: optional(euros),
      meter: optional(text),
      airportMeter: optional(text),
      ...provenance,
    },
    rules: [
      endsAfterItBegins,
      ({ name, kind }) =>
        (KIND_BY_NAME[name] ?? kind) !== kind &&
        `A tariff named ${name} cannot be of kind ${kind}.`,
      allOrNone('shortTripKm', 'shortTripFlagFall'),
      allOrNone('group5to6', 'group7to8'),
    ],
  },
  {
    name: 'areas',
    about: 'where a taxi can be requested',
    key: ['id'],
    summary: ['name', 'timezone', 'holidayRegion', 'interurbanZone', 'standInZone'],
    columns: {
      id: slug,
      name: text,
      timezone: oneOf(TIMEZONES),
      holidayRegion: oneOf(HOLIDAY_REGIONS),
      ...position,
      municipalities,
      interurbanZone: slug,
      standInZone: optional(slug),
      standInTowns: optional(municipalities, []),
      ...provenance,
    },
    rules: [
      (area) =>
        area.standInTowns.length > 0 && !area.standInZone && 'standInTowns needs a standInZone.',
      ({ timezone, holidayRegion }) =>
        (timezone === 'Atlantic/Canary') !== holidayRegion.startsWith('CN') &&
        `The timezone ${timezone} is not that of the region ${holidayRegion}.`,
    ],
  },
  {
    name: 'zones',
    about: 'where each set of tariffs runs',
    key: ['id'],
    summary: ['name', 'scope', 'standing'],
    columns: {
      id: slug,
      name: text,
      scope: oneOf(['urban', 'interurban', 'single']),
      municipalities: optional(municipalities, []),
      ...provenance,
    },
    rules: [
      (zone) =>
        zone.scope !== 'urban' &&
        zone.municipalities.length > 0 &&
        'Only an urban zone lists municipalities.',
    ],
  },
  {
    name: 'airports',
    about: 'terminals and their names',
    key: ['id'],
    summary: ['nameEn', 'area', 'lat', 'lng', 'radiusMetres'],
    columns: {
      id: cell.terminalId,
      code: cell.airportCode,
      terminal: optional(text),
      area: slug,
      town: text,
      nameEn: text,
      nameEs: text,
      nameDe: text,
      aliases: optional(listOf(text, { separator: / ?\| ?/, joiner: ' | ' }), []),
      ...position,
      radiusMetres: optional(cell.metres, 500),
      ...provenance,
    },
    rules: [],
  },
  {
    name: 'holidays',
    about: 'days added to or removed from the public holidays',
    key: ['area', 'town', 'date'],
    summary: ['everyYear', 'change', 'name', 'standing'],
    columns: {
      area: slug,
      town: optional(cell.municipality),
      date,
      everyYear: optional(cell.yesOrNo, false),
      change: oneOf(['add', 'remove']),
      name: text,
      ...provenance,
    },
    rules: [],
  },
  {
    name: 'extras',
    about: 'what the meter may add',
    key: ['zone', 'code', 'band', 'validFrom'],
    summary: ['amount', 'upTo', 'end', 'days', 'standing'],
    columns: {
      zone: slug,
      code: oneOf(METER_EXTRAS),
      band: slug,
      validFrom: optional(date),
      amount: optional(euros),
      upTo: optional(euros),
      end: optional(oneOf(['pickup', 'either'])),
      days: optional(days, []),
      from: optional(timeOfDay),
      to: optional(timeOfDay),
      ...provenance,
    },
    rules: [
      allOrNone('days', 'from', 'to'),
      ({ code, end }) =>
        LANDMARK_KINDS.includes(code) === isBlank(end) &&
        `Fill in end for ${LANDMARK_KINDS.join(', ')}, and for no other code.`,
      ({ code, days }) =>
        code === 'special_night' && isBlank(days) && 'A special_night needs its days.',
      ({ amount, upTo }) => upTo !== null && upTo <= amount && 'upTo must be more than amount.',
    ],
  },
  {
    name: 'fixed-fares',
    about: 'official prices between an airport and a landmark',
    key: ['airport', 'landmark', 'validFrom'],
    summary: ['validUntil', 'amount', 'meter', 'standing'],
    columns: {
      airport: cell.airportCode,
      landmark: slug,
      ...validity,
      amount: euros,
      meter: optional(text),
      ...provenance,
    },
    rules: [endsAfterItBegins, ({ amount }) => amount === 0 && 'amount must be more than 0.'],
  },
  {
    name: 'landmarks',
    about: 'ports, stations and other places with a charge of their own',
    key: ['id'],
    summary: ['kind', 'name', 'lat', 'lng', 'radiusMetres'],
    columns: {
      id: slug,
      kind: oneOf(LANDMARK_KINDS),
      name: text,
      ...position,
      radiusMetres: cell.metres,
      ...provenance,
    },
    rules: [],
  },
];

export const tableNamed = (name) => TABLES.find((table) => table.name === name);

/** What identifies a record in its table, and names it in messages: `malaga-urban day 2026-03-01`. */
export const keyOf = (table, record) =>
  table.key
    .map((column) => record[column])
    .filter((value) => value !== null)
    .join(' ');

/** One cell of a record as text. */
export function writeCell(table, record, column, style = { decimalMark: '.' }) {
  return record[column] === null ? '' : table.columns[column].write(record[column], style);
}

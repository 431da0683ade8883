import { createRequire } from 'node:module';

// Required at first use rather than imported, since the server's own process rarely needs it.
const require = createRequire(import.meta.url);

/** `{ holidays: ['2027-01-01', …], easter: '2027-03-28' }` for a region such as `AN` or `CN-TE`. */
export function lookUpHolidays(region, year) {
  const Holidays = require('date-holidays');
  const days = new Holidays('ES', ...region.split('-')).getHolidays(year);
  const dateOf = (day) => day.date.slice(0, 10);
  return {
    holidays: days.filter((day) => day.type === 'public').map(dateOf),
    easter: dateOf(days.find((day) => day.rule === 'easter')),
  };
}

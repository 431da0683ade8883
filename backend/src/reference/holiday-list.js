import { DAY_MS } from '@taxi-request/common';
import { townCalendars } from '../fares/calendar.js';

/** The days of a year that are a holiday anywhere in an area: `[{ date, weekday, towns }]`. */
export function listHolidays(area, corrections, year) {
  const calendars = townCalendars(area, corrections);
  const lastDay = Date.parse(`${year}-12-31`) / DAY_MS;
  const holidays = [];
  for (let day = Date.parse(`${year}-01-01`) / DAY_MS; day <= lastDay; day++) {
    const observing = calendars.filter(([, calendar]) =>
      calendar.dayAt(day).labels.includes('holiday'),
    );
    if (observing.length === 0) continue;
    const { date, labels } = observing[0][1].dayAt(day);
    holidays.push({ date, weekday: labels.at(-1), towns: observing.map(([town]) => town) });
  }
  return holidays;
}

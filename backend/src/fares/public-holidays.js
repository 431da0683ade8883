import Holidays from 'date-holidays';

const years = new Map();

/** `{ holidays: ['2027-01-01', …], easter: '2027-03-28' }` for a region such as `AN` or `CN-TE`. */
export function publicHolidays(region, year) {
  const key = `${region} ${year}`;
  if (!years.has(key)) {
    const calendar = new Holidays('ES', ...region.split('-'));
    const days = calendar.getHolidays(year);
    const dateOf = (day) => day.date.slice(0, 10);
    years.set(key, {
      holidays: days.filter((day) => day.type === 'public').map(dateOf),
      easter: dateOf(days.find((day) => day.rule === 'easter')),
    });
  }
  return years.get(key);
}

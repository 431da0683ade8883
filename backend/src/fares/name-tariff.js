const REASON_BY_LABEL = new Map([
  ['holiday', 'holiday'],
  ['holiday_eve', 'holiday_eve'],
  ['fri', 'friday_night'],
  ['sat', 'saturday'],
  ['sun', 'sunday'],
]);

const DAYS_OFF = ['holiday', 'sat', 'sun'];

/** `{ name, dayReason }`: what to call the tariff that `findInForce` found, and why it applies. */
export function nameTariff({ record, label, sinceYesterday }, { today }) {
  if (record.name === 'day' || record.name === 'night')
    return { name: record.name, dayReason: null };

  // Past midnight, "it is Sunday" is what the passenger can see; "it was Saturday" is not.
  const cause = (sinceYesterday && DAYS_OFF.find((day) => today.labels.includes(day))) || label;
  const dayReason = REASON_BY_LABEL.get(cause) ?? 'special_day';
  const isHolidayByDay = dayReason === 'holiday' && record.name !== 'weekend_night';
  return { name: isHolidayByDay ? 'holiday' : record.name, dayReason };
}

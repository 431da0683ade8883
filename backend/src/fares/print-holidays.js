// Run by public-holidays.js, with `[{ region, year }]` as JSON.
import { lookUpHolidays } from './holiday-library.js';

const wanted = JSON.parse(process.argv[2]);
console.log(JSON.stringify(wanted.map(({ region, year }) => lookUpHolidays(region, year))));

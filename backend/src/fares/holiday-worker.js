import { parentPort, workerData } from 'node:worker_threads';
import { lookUpHolidays } from './holiday-library.js';

parentPort.postMessage(workerData.map(({ region, year }) => lookUpHolidays(region, year)));

export { createRoadCollector } from './build/road-collector.js';
export { openRouter } from './query/router.js';

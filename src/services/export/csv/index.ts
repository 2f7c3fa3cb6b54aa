export { buildCutListCsv } from './buildCutListCsv';
export { buildPartsCsv } from './buildPartsCsv';

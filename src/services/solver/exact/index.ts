export { searchSheetsExactly } from './searchSheetsExactly';

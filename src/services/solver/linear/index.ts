export { searchLinear } from './searchLinear';
export { searchShortage } from './searchShortage';

export { searchLinear } from './searchLinear';

export { createTestConnection } from './createTestConnection';
export { createTestServices } from './createTestServices';
export { unwrapValue } from './unwrapValue';

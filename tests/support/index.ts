export { createTestConnection } from './createTestConnection';
export { createTestServices, type TestServices } from './createTestServices';

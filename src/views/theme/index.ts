export type { ColorName, Colors } from './colors';
export * from './themes';
export * from './tokens';

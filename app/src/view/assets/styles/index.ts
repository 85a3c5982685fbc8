export * from './layout';
export * from './themed';
export * from './tokens';

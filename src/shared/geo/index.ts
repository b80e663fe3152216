export * from './coordinates';
export * from './mercator';

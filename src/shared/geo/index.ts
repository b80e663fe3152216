export * from './coordinates';
export * from './mercator';
export * from './ring';
export * from './uaeBoundary';

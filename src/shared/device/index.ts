export * from './hooks';
export * from './ports';
export * from './registration';
export * from './subscriptions';

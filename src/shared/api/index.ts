import type { components } from './schema.generated';

export * from './client';

export type ApiSchemas = components['schemas'];

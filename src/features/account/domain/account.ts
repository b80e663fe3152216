import * as v from 'valibot';

export const IDENTITY_PROVIDER_NAMES = ['APPLE', 'GOOGLE'] as const;

export const accountSchema = v.object({
  id: v.string(),
  email: v.nullable(v.string()),
  provider: v.picklist([...IDENTITY_PROVIDER_NAMES, 'EMAIL']),
  createdAt: v.string(),
});

export type Account = v.InferOutput<typeof accountSchema>;

export type IdentityProviderName = (typeof IDENTITY_PROVIDER_NAMES)[number];

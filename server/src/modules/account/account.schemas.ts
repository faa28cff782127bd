import { z } from 'zod';

const periodSchema = z.enum(['week', 'month', 'year']);

const entitlementSchema = z
  .object({
    active: z.boolean(),
    period: periodSchema.nullable(),
    expiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Entitlement', description: 'period and expiresAt are null unless active is true.' });

export const accountSchema = z
  .object({
    userId: z.uuid(),
    email: z.string(),
    creditRemaining: z.int(),
    freeCreditGranted: z.boolean(),
    entitlement: entitlementSchema,
  })
  .meta({ id: 'Account' });

export const accountPathSchema = z.object({ userId: z.string() });

export const entitlementUpdateSchema = z
  .object({ period: periodSchema, expiresAt: z.iso.datetime({ offset: true }) })
  .meta({ id: 'EntitlementUpdate' });

export type Account = z.infer<typeof accountSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementUpdate = z.infer<typeof entitlementUpdateSchema>;

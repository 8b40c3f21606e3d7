import { portSchema, serverSettingsSchema } from '@mennyi/backend/src/config/settings';
import { z } from 'zod';

export const devSettingsSchema = serverSettingsSchema.partial({ DATABASE_URL: true }).extend({
  PRICE_SERVICE_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
    .optional(),
  WEB_PORT: portSchema.default(5173),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

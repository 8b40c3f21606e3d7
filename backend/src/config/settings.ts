import { z } from 'zod';

const PORT_FORM = 'must be a port number from 0 to 65535';

export const portSchema = z.coerce
  .number(PORT_FORM)
  .int(PORT_FORM)
  .min(0, PORT_FORM)
  .max(65_535, PORT_FORM);

export const serverSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be an address such as postgres://user:password@host:5432/database',
  }),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3001),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** An empty setting counts as unset. The error never repeats a value, which may be a password. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
    throw new Error(`${faults.join(' ')} Check the environment and .env.`);
  }
  return data;
}

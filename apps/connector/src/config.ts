import { z } from 'zod';
import { SettingError } from './errors';

function defineUrl(protocol: RegExp, error: string) {
  return z.url({ protocol, hostname: /./, error }).transform((text) => new URL(text));
}

const configSchema = z
  .object({
    SERVER_URL: defineUrl(/^https?$/, 'must be a URL such as https://home.example.com'),
    API_TOKEN: z
      .string({ error: 'is missing. Create it in the app: Settings, Home Assistant and voice' })
      .regex(/^[\w.-]+$/, 'has characters that no token has. Copy it again'),
    HOME_ASSISTANT_MQTT_URL: defineUrl(
      /^mqtts?$/,
      'must be a URL such as mqtt://user:password@homeassistant.local, with any / ? # in the password percent-encoded',
    )
      .refine(
        ({ pathname, search, hash }) => pathname.length <= 1 && search + hash === '',
        'must end with the host or port. Percent-encode any / ? # in the password',
      )
      .optional(),
    HOME_ASSISTANT_DISCOVERY_PREFIX: z
      .string()
      .regex(/^[\w-]+(\/[\w-]+)*$/, 'must be a topic without wildcards')
      .default('homeassistant'),
    MATTER_STORAGE_DIRECTORY: z.string().optional(),
  })
  .refine(
    (config) => config.HOME_ASSISTANT_MQTT_URL ?? config.MATTER_STORAGE_DIRECTORY,
    'Set HOME_ASSISTANT_MQTT_URL, MATTER_STORAGE_DIRECTORY or both',
  );
export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. Throws `SettingError`, which never quotes a value. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const result = configSchema.safeParse(Object.fromEntries(entries.filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => [...path, message].join(' '));
  throw new SettingError(`${problems.join('. ')}.`);
}

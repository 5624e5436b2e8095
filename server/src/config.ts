import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

import { apnsKeySchema, serviceAccountSchema } from './push/credentials';
import type { ApnsSettings, FcmSettings } from './push/credentials';

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: LevelWithSilent;
  trustedProxies: string[];
  writesPerMinute: number;
  jobConcurrency: number;
  /** Where the outside services can reach whoever runs this server. */
  contact: string | null;
  upstreamUrls: Record<
    'celestrak' | 'satnogs' | 'trajectory' | 'blog' | 'articles' | 'met' | 'youtubeSearch',
    string
  >;
  liveStreamUrl: string;
  youtubeApiKey: string | null;
  apns: ApnsSettings | null;
  fcm: FcmSettings | null;
}

const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'] as const;
const APNS_SETTINGS = ['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'] as const;

const webUrl = z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' });
const httpsUrl = z.url({ protocol: /^https$/, error: 'must start with https://' });
const appleId = z.string().regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters and digits');
const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

function wholeNumber(lowest: number, highest: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${lowest} to ${highest}`;
  return z.coerce.number(error).int(error).min(lowest, error).max(highest, error);
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be an address such as postgres://user:password@host:5432/database',
    }),
    HOST: z
      .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
      .default('0.0.0.0'),
    PORT: wholeNumber(0, 65535).default(3000),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
      .default('info'),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .refine(
        (entries) => entries.every((entry) => proxy.safeParse(entry).success),
        'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
      )
      .refine(
        (entries) => !entries.some((entry) => entry.endsWith('/0')),
        'must not trust every address, or any client could choose its own',
      )
      .default([]),
    WRITES_PER_MINUTE: wholeNumber(1, 1_000_000).default(120),
    JOB_CONCURRENCY: wholeNumber(1, 64).default(4),
    CONTACT: z
      .union([z.email(), webUrl], 'must be an e-mail or web address')
      .refine((contact) => /^[!-~]+$/.test(contact), 'must be ASCII, as it is sent in a header')
      .optional(),

    CELESTRAK_URL: webUrl.default(
      'https://celestrak.org/NORAD/elements/gp.php?CATNR=25544&FORMAT=TLE',
    ),
    SATNOGS_URL: webUrl.default('https://db.satnogs.org/api/tle/?format=json&norad_cat_id=25544'),
    NASA_TRAJECTORY_URL: webUrl.default(
      'https://nasa-public-data.s3.amazonaws.com/iss-coords/current/ISS_OEM/ISS.OEM_J2K_EPH.txt',
    ),
    NASA_BLOG_URL: webUrl.default('https://www.nasa.gov/blogs/spacestation/feed/'),
    NASA_ARTICLES_URL: webUrl.default('https://www.nasa.gov/missions/station/feed/'),
    MET_URL: webUrl.default('https://api.met.no/weatherapi/locationforecast/2.0/compact'),
    YOUTUBE_SEARCH_URL: webUrl.default('https://www.googleapis.com/youtube/v3/search'),

    LIVE_STREAM_URL: httpsUrl.default('https://www.youtube.com/watch?v=ROboUHfPUrU'),
    YOUTUBE_API_KEY: z.string().optional(),

    APNS_KEY: apnsKeySchema.optional(),
    APNS_KEY_ID: appleId.optional(),
    APNS_TEAM_ID: appleId.optional(),
    APNS_TOPIC: z
      .string()
      .regex(/^[a-z\d.-]+$/i, "must be the app's bundle identifier")
      .optional(),
    APNS_URL: httpsUrl.default('https://api.push.apple.com'),
    FCM_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
    FCM_URL: webUrl.default('https://fcm.googleapis.com'),
  })
  .superRefine((settings, context) => {
    const given = APNS_SETTINGS.find((name) => settings[name]);
    if (!given) return;
    for (const name of APNS_SETTINGS.filter((name) => !settings[name])) {
      context.addIssue({ code: 'custom', path: [name], message: `must be set with ${given}` });
    }
  });
type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each wrong setting, and quotes no value. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const settings = readSettings(environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    writesPerMinute: settings.WRITES_PER_MINUTE,
    jobConcurrency: settings.JOB_CONCURRENCY,
    contact: settings.CONTACT ?? null,
    upstreamUrls: {
      celestrak: settings.CELESTRAK_URL,
      satnogs: settings.SATNOGS_URL,
      trajectory: settings.NASA_TRAJECTORY_URL,
      blog: settings.NASA_BLOG_URL,
      articles: settings.NASA_ARTICLES_URL,
      met: settings.MET_URL,
      youtubeSearch: settings.YOUTUBE_SEARCH_URL,
    },
    liveStreamUrl: settings.LIVE_STREAM_URL,
    youtubeApiKey: settings.YOUTUBE_API_KEY ?? null,
    apns: apnsOf(settings),
    fcm: settings.FCM_SERVICE_ACCOUNT
      ? { url: settings.FCM_URL, account: settings.FCM_SERVICE_ACCOUNT }
      : null,
  };
}

function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error(faults.join(' '));
}

function apnsOf(settings: Settings): ApnsSettings | null {
  const { APNS_KEY: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_TOPIC: topic } = settings;
  if (!key || !keyId || !teamId || !topic) return null;
  return { url: settings.APNS_URL, key, keyId, teamId, topic };
}

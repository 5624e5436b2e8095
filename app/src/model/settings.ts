import { z } from 'zod';

export const LEAD_TIMES_MIN = [5, 10, 15, 30, 60] as const;
export const ALERT_HEIGHTS_DEG = [10, 20, 40, 60] as const;

const hour = z.int().min(0).max(23);

const alertSettingsSchema = z.object({
  notificationsOn: z.boolean().catch(false),
  leadMin: z.literal(LEAD_TIMES_MIN).catch(10),
  notifyMinElevDeg: z.literal(ALERT_HEIGHTS_DEG).catch(10),
  quietHoursOn: z.boolean().catch(true),
  quietFromHour: hour.catch(23),
  quietUntilHour: hour.catch(6),
});

/** Each `catch` is the default, and also what a damaged stored value falls back to. */
export const settingsSchema = z.object({
  welcomeDone: z.boolean().catch(false),
  tutorialHomeDone: z.boolean().catch(false),
  tutorialArDone: z.boolean().catch(false),
  alertOfferDone: z.boolean().catch(false),

  ...alertSettingsSchema.shape,
  newsOn: z.boolean().catch(true),

  precision: z.enum(['exact', 'rounded']).catch('exact'),
  cloudsOn: z.boolean().catch(false),
  diagnosticsOn: z.boolean().catch(false),

  /** Null follows the phone's region. */
  units: z.enum(['metric', 'imperial']).nullable().catch(null),
  nightVisionOn: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Precision = Settings['precision'];
export type Units = NonNullable<Settings['units']>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** The settings that the plan of alerts depends on. */
export function alertSettingsOf(settings: Settings): Partial<Settings> {
  return alertSettingsSchema.parse(settings);
}

import { z } from 'zod';

/** Every field is one of a few fixed values, so no location, name or identifier fits in. */
export const diagnosticSchema = z.strictObject({
  area: z.enum(['screen', 'uncaught', 'storage', 'alerts']),
  errorType: z.enum([
    'Error',
    'TypeError',
    'RangeError',
    'ReferenceError',
    'SyntaxError',
    'ZodError',
    'Other',
  ]),
  platform: z.enum(['ios', 'android']),
  appVersion: z.string().regex(/^\d{1,2}\.\d{1,2}\.\d{1,2}$/),
});
export type Diagnostic = z.infer<typeof diagnosticSchema>;

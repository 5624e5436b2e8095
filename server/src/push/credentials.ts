import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { jsonText } from '../json';

export interface ApnsSettings {
  url: string;
  key: string;
  keyId: string;
  teamId: string;
  /** The app's bundle identifier. */
  topic: string;
  /** Certificate authorities to trust in place of Node's. */
  ca?: string[];
}

export interface FcmSettings {
  url: string;
  account: z.infer<typeof serviceAccountSchema>;
}

/** Many hosts take a setting on one line only, so a line break may be written as `\n`. */
export const apnsKeySchema = z
  .string()
  .transform((pem) => pem.replaceAll('\\n', '\n'))
  .refine((pem) => keyTypeOf(pem) === 'ec', "must be the text of Apple's .p8 key file");

/** The text of the key file that Firebase gives for a service account. */
export const serviceAccountSchema = jsonText.pipe(
  z.object(
    {
      project_id: z.string('is missing').regex(/^[\w.:-]+$/, 'is not a project id'),
      client_email: z.email('is not an e-mail address'),
      private_key: z
        .string('is missing')
        .refine((pem) => keyTypeOf(pem) === 'rsa', 'is not an RSA key'),
      token_uri: z.url('is not an address'),
    },
    "must be the text of a service account's key file",
  ),
);

function keyTypeOf(pem: string): string | undefined {
  try {
    return createPrivateKey(pem).asymmetricKeyType;
  } catch {
    return undefined;
  }
}

import { z } from 'zod';

/** JSON text, to pipe into a schema. Unlike `JSON.parse`, it never quotes the text in an error. */
export const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('is not JSON');
    return z.NEVER;
  }
});

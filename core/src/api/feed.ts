import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

export const postIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const postSchema = z.object({
  id: postIdSchema,
  title: z.string().min(1),
  publishedAt: z.iso.datetime(),
  summary: z.string(),
  imageUrl: httpsUrlSchema.nullable(),
  bodyUrl: z
    .string()
    .regex(/^\/v1\/[\w/-]+$/)
    .describe("The article's path on this server"),
  kind: z.enum(['resource', 'blog']),
});
export type Post = z.infer<typeof postSchema>;

export const feedSchema = z.object({ posts: z.array(postSchema), liveStreamUrl: httpsUrlSchema });
export type Feed = z.infer<typeof feedSchema>;

export const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heading'), text: z.string() }),
  z.object({ type: z.literal('paragraph'), text: z.string() }),
  z.object({ type: z.literal('list'), ordered: z.boolean(), items: z.array(z.string()) }),
  z.object({
    type: z.literal('image'),
    url: httpsUrlSchema,
    alt: z.string().nullable(),
    caption: z.string().nullable(),
    credit: z.string().nullable(),
  }),
]);
export type Block = z.infer<typeof blockSchema>;

/** It repeats the post's title and date, so that a news notice can open it without the feed. */
export const articleSchema = postSchema
  .pick({ id: true, title: true, publishedAt: true, kind: true })
  .extend({ originalUrl: httpsUrlSchema, blocks: z.array(blockSchema) });
export type Article = z.infer<typeof articleSchema>;

export function bodyUrlOf(postId: string): string {
  return `/v1/posts/${postId}`;
}

import { createHash } from 'node:crypto';

import { isTag, type Element } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

import type { Article, Post } from '@sighting/core';

import { reasonOf } from '../log';
import { parseBlocks } from './parseBlocks';
import { onOneLine, plainTextOf, shortened } from './plainText';

/** NASA's pages have ten items, with at most 62,000 characters of HTML each. */
const MAX_ITEMS = 100;
const MAX_HTML_CHARACTERS = 250_000;

const MAX_TITLE_CHARACTERS = 200;
const MAX_SUMMARY_CHARACTERS = 500;

export type FeedItem = Omit<Article, 'kind'> & Pick<Post, 'summary' | 'imageUrl'>;

/** Throws unless the text is a whole RSS feed. An item that cannot be read becomes a fault. */
export function parseRss(xml: string): { items: FeedItem[]; faults: string[] } {
  if (!xml.includes('</rss>')) throw new Error('The reply is not a whole RSS feed');

  const document = parseDocument(xml, { xmlMode: true });
  const items: FeedItem[] = [];
  const faults: string[] = [];
  for (const element of DomUtils.getElementsByTagName('item', document).slice(0, MAX_ITEMS)) {
    try {
      items.push(readItem(element));
    } catch (error) {
      faults.push(reasonOf(error));
    }
  }
  return { items, faults };
}

function readItem(item: Element): FeedItem {
  const title = onOneLine(fieldOf(item, /^title$/));
  if (!title) throw new Error('It has no title');

  const link = URL.parse(fieldOf(item, /^link$/));
  if (link?.protocol !== 'https:') throw new Error('It has no https link');

  const publishedMs = Date.parse(fieldOf(item, /^pubDate$/));
  if (!(publishedMs > 0)) throw new Error('It has no valid date');

  const description = fieldOf(item, /^description$/);
  // WordPress marks a cut summary with "[…]".
  const summary = plainTextOf(parseDocument(description).children).replace(/ ?\[…]$/, '…');
  // A feed may choose any prefix for the namespace of content:encoded.
  const blocks = parseBlocks(fieldOf(item, /:encoded$/) || description, link.href);

  return {
    id: idOf(fieldOf(item, /^guid$/) || link.href),
    title: shortened(title, MAX_TITLE_CHARACTERS),
    publishedAt: new Date(publishedMs).toISOString(),
    summary: shortened(summary, MAX_SUMMARY_CHARACTERS),
    imageUrl: blocks.find((block) => block.type === 'image')?.url ?? null,
    originalUrl: link.href,
    blocks,
  };
}

function fieldOf(item: Element, name: RegExp): string {
  const field = item.children.filter(isTag).find((child) => name.test(child.name));
  const text = field ? DomUtils.textContent(field).trim() : '';
  if (text.length > MAX_HTML_CHARACTERS) throw new Error('It is too long');
  return text;
}

function idOf(guid: string): string {
  return createHash('sha256').update(guid).digest('hex').slice(0, 16);
}

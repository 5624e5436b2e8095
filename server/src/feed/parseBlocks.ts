import { isTag, type AnyNode, type Element } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

import type { Block } from '@sighting/core';

import { parseImage } from './parseImage';
import { hasClassLike, isInline, isReadable, plainTextOf } from './plainText';

/** Beside the lead image, these only repeat the title and give a reading time. */
const PAGE_HEADERS = ['article-hero-header', 'article-intro'];

/** Turns an article's HTML into the plain blocks that the app draws. */
export function parseBlocks(html: string, articleUrl: string): Block[] {
  return blocksOfNodes(parseDocument(html).children, articleUrl);
}

/** Each run of text and inline elements becomes a paragraph. */
function blocksOfNodes(nodes: AnyNode[], articleUrl: string): Block[] {
  const blocks: Block[] = [];
  let run: AnyNode[] = [];
  for (const node of nodes) {
    if (isTag(node) && (!isInline(node) || holdsImage(node))) {
      blocks.push(...textBlock('paragraph', run), ...blocksOfElement(node, articleUrl));
      run = [];
    } else {
      run.push(node);
    }
  }
  return [...blocks, ...textBlock('paragraph', run)];
}

function blocksOfElement(element: Element, articleUrl: string): Block[] {
  const { name, children } = element;
  // A caption is read with its image.
  if (!isReadable(element) || name === 'figcaption') return [];
  if (name === 'img') return [parseImage(element, articleUrl)].filter((image) => image !== null);
  if (/^h[1-6]$/.test(name)) return textBlock('heading', children);
  if (name === 'ul' || name === 'ol') return listBlock(textsOf(children), name === 'ol');
  if (name === 'table') return listBlock(rowsOf(element), false);

  const blocks = blocksOfNodes(children, articleUrl);
  return hasClassLike(element, PAGE_HEADERS)
    ? blocks.filter(({ type }) => type === 'image')
    : blocks;
}

function holdsImage({ children }: Element): boolean {
  return DomUtils.existsOne(({ name }) => name === 'img', children);
}

function rowsOf(table: Element): string[] {
  return DomUtils.getElementsByTagName('tr', table)
    .map((row) => textsOf(row.children).join(' · '))
    .filter(Boolean);
}

function textsOf(nodes: AnyNode[]): string[] {
  return nodes.map((node) => plainTextOf([node])).filter(Boolean);
}

function textBlock(type: 'heading' | 'paragraph', nodes: AnyNode[]): Block[] {
  const text = plainTextOf(nodes);
  return text ? [{ type, text }] : [];
}

function listBlock(items: string[], ordered: boolean): Block[] {
  return items.length > 0 ? [{ type: 'list', ordered, items }] : [];
}

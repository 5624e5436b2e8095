import { hasChildren, isTag, isText, type AnyNode, type Element } from 'domhandler';

const INLINE_TAGS = new Set(
  'a abbr b cite code em i mark q s small span strong sub sup time u'.split(' '),
);

const UNREADABLE_TAGS = new Set(
  'audio button form head iframe nav noscript object script style svg template video'.split(' '),
);

/** Parts of nasa.gov's pages that its feeds include with an article. */
const PAGE_FURNITURE = [
  'content-lists',
  'credits-and-details',
  'file-list',
  'next-prev',
  'related-articles',
  'related-link',
  'secondary-navigation',
  'topic-cards',
  'wp-block-embed',
];

/** Whether it runs on within a line of text. */
export function isInline(element: Element): boolean {
  return INLINE_TAGS.has(element.name);
}

export function isReadable(element: Element): boolean {
  return !UNREADABLE_TAGS.has(element.name) && !hasClassLike(element, PAGE_FURNITURE);
}

export function hasClassLike(element: Element, fragments: string[]): boolean {
  return fragments.some((fragment) => element.attribs.class?.includes(fragment));
}

/** What a reader would see. */
export function plainTextOf(nodes: AnyNode[]): string {
  return onOneLine(nodes.map(rawTextOf).join(''));
}

/** Control characters go too: PostgreSQL refuses a NUL. */
export function onOneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Cuts between characters, never inside one. */
export function shortened(text: string, maxCharacters: number): string {
  const characters = [...text];
  if (characters.length <= maxCharacters) return text;
  const start = characters.slice(0, maxCharacters - 1).join('');
  return `${start.trimEnd()}…`;
}

function rawTextOf(node: AnyNode): string {
  if (isText(node)) return node.data;
  if (!hasChildren(node) || (isTag(node) && !isReadable(node))) return '';
  const text = node.children.map(rawTextOf).join('');
  return isTag(node) && !isInline(node) ? ` ${text} ` : text;
}

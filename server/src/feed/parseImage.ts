import { isTag, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import type { Block } from '@sighting/core';

import { hasClassLike, onOneLine, plainTextOf } from './plainText';

/** As wide as a large phone's screen. The originals are up to twice that. */
const WANTED_WIDTH_PX = 1024;

/** An address may hold commas, so a `srcset` cannot be split on them. */
const SRCSET_ENTRY = /(?:^|[\s,])([^\s,]\S*)\s+(\d+)w/g;

/** Null unless the image has an https address. */
export function parseImage(image: Element, articleUrl: string): Block | null {
  const url = [...addressesWideEnough(image), image.attribs.src]
    .map((address) => (address ? URL.parse(address, articleUrl) : null))
    .find((candidate) => candidate?.protocol === 'https:');
  if (!url) return null;

  const captionParts = captionAround(image)?.children ?? [];
  const credits = captionParts.filter((part) => isTag(part) && hasClassLike(part, ['hds-credits']));
  return {
    type: 'image',
    url: url.href,
    alt: onOneLine(image.attribs.alt ?? '') || null,
    caption: plainTextOf(captionParts.filter((part) => !credits.includes(part))) || null,
    credit: plainTextOf(credits).replace(/^credits?: /i, '') || null,
  };
}

/** Narrowest first. */
function addressesWideEnough({ attribs: { srcset = '' } }: Element): (string | undefined)[] {
  return [...srcset.matchAll(SRCSET_ENTRY)]
    .map(([, address, widthPx]) => ({ address, widthPx: Number(widthPx) }))
    .filter(({ widthPx }) => widthPx >= WANTED_WIDTH_PX)
    .sort((a, b) => a.widthPx - b.widthPx)
    .map(({ address }) => address);
}

/** NASA puts a caption outside its figure, so the search widens until it meets another image. */
function captionAround({ parent }: Element): Element | null {
  if (!parent || !isTag(parent)) return null;
  const firstTwoImages = DomUtils.getElementsByTagName('img', parent, true, 2);
  if (firstTwoImages.length > 1) return null;
  return DomUtils.findOne(({ name }) => name === 'figcaption', parent) ?? captionAround(parent);
}

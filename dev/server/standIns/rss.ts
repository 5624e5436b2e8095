import type { Article, Block } from '@sighting/core';

/** A feed in the shape of NASA's, down to its markup for captions and credits. */
export function rssOf(articles: Article[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
  <channel>
    <title>Sample station news</title>
    ${articles.map(itemOf).join('')}
  </channel>
</rss>`;
}

function itemOf({ id, title, publishedAt, originalUrl, blocks }: Article): string {
  const summary = blocks.find((block) => block.type === 'paragraph')?.text;
  return `
    <item>
      <title>${escaped(title)}</title>
      <link>${escaped(originalUrl)}</link>
      <pubDate>${new Date(publishedAt).toUTCString()}</pubDate>
      <guid isPermaLink="false">${id}</guid>
      <description><![CDATA[${escaped(summary)}]]></description>
      <content:encoded><![CDATA[${blocks.map(htmlOf).join('\n')}]]></content:encoded>
    </item>`;
}

function htmlOf(block: Block): string {
  switch (block.type) {
    case 'heading':
      return `<h2>${escaped(block.text)}</h2>`;
    case 'paragraph':
      return `<p>${escaped(block.text)}</p>`;
    case 'list': {
      const items = block.items.map((item) => `<li>${escaped(item)}</li>`).join('');
      return block.ordered ? `<ol>${items}</ol>` : `<ul>${items}</ul>`;
    }
    case 'image':
      return `<div class="hds-media-wrapper">
        <figure><img src="${escaped(block.url)}" alt="${escaped(block.alt)}" /></figure>
        <figcaption>
          <div class="hds-caption-text">${escaped(block.caption)}</div>
          <div class="hds-credits">${escaped(block.credit)}</div>
        </figcaption>
      </div>`;
  }
}

function escaped(text: string | null | undefined): string {
  return (text ?? '').replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

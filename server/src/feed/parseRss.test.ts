import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import '../../../core/test/seedPropertyTests';
import { SAMPLE_ARTICLES } from '../../../dev/fakes/sampleArticles';
import { rssOf } from '../../../dev/server/standIns/rss';
import { anArticle } from '../../test/articles';
import { parseRss } from './parseRss';

function item(changes) {
  const fields = {
    title: 'Crew&#8217;s day',
    link: 'https://articles.example/day/',
    guid: 'https://articles.example/?type=blog&#038;p=7',
    pubDate: 'Fri, 09 Oct 2026 17:01:31 +0000',
    description: '<![CDATA[At&#160;noon the crew [&#8230;]]]>',
    ...changes,
  };
  const elements = Object.entries(fields).map(([name, text]) => `<${name}>${text}</${name}>`);
  return `<item>${elements.join('')}</item>`;
}

const parse = (...items) => parseRss(`<rss><channel>${items.join('')}</channel></rss>`);
const parseOne = (changes) => parse(item(changes)).items[0];

test('an item without an image becomes a post in plain text', () => {
  expect(parseOne({})).toMatchObject({
    title: 'Crew’s day',
    publishedAt: '2026-10-09T17:01:31.000Z',
    summary: 'At noon the crew…',
    imageUrl: null,
    originalUrl: 'https://articles.example/day/',
  });
});

test('every kind of block comes through a feed unchanged', () => {
  const { items } = parseRss(rssOf(SAMPLE_ARTICLES));

  expect(items.map(({ blocks }) => blocks)).toEqual(SAMPLE_ARTICLES.map(({ blocks }) => blocks));
});

test("the body's first image is the thumbnail, whatever the body's prefix", () => {
  const post = parseOne({ 'ns3:encoded': '&lt;img src="/1.jpg"&gt;&lt;img src="/2.jpg"&gt;' });

  expect(post.imageUrl).toBe('https://articles.example/1.jpg');
});

test('a post keeps its id when its title and link are corrected', () => {
  const corrected = parseOne({ title: 'A day aboard', link: 'https://articles.example/aboard/' });

  expect(corrected.id).toBe(parseOne({}).id);
});

test('a long title is cut between characters', () => {
  expect(parseOne({ title: '🚀'.repeat(300) }).title).toBe(`${'🚀'.repeat(199)}…`);
});

for (const [name, changes] of [
  ['no title', { title: ' ' }],
  ['no date', { pubDate: 'soon' }],
  ['a link that is not https', { link: 'javascript:alert(1)' }],
  ['an endless body', { 'content:encoded': 'word '.repeat(60_000) }],
  ['endless nesting', { 'content:encoded': `<![CDATA[${'<div>'.repeat(20_000)}]]>` }],
]) {
  test(`an item with ${name} is left out, and the rest are kept`, () => {
    const { items, faults } = parse(item({ title: 'A' }), item(changes), item({ title: 'B' }));

    expect(items.map(({ title }) => title)).toEqual(['A', 'B']);
    expect(faults).toHaveLength(1);
  });
}

test('a feed cut anywhere is refused, so that half an article never replaces a whole one', () => {
  const xml = rssOf(SAMPLE_ARTICLES);

  fc.assert(
    fc.property(fc.nat(xml.length - 1), (length) => {
      expect(() => parseRss(xml.slice(0, length))).toThrow('not a whole RSS feed');
    }),
  );
});

test('text that looks like markup stays text', () => {
  const word = fc.constantFrom('<b>', '</item>', ']]>', '&amp;', '&', '"', '1 < 2', 'é', '🚀');

  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => {
      const text = words.join(' ');
      const blocks = [{ type: 'paragraph', text }];

      const { items } = parseRss(rssOf([anArticle({ title: text, blocks })]));

      expect(items).toMatchObject([{ title: text, summary: text, blocks }]);
    }),
  );
});

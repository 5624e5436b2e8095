import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import { blockSchema } from '@sighting/core';

import '../../../core/test/seedPropertyTests';
import { parseBlocks } from './parseBlocks';

const parse = (html) => parseBlocks(html, 'https://articles.example/news/');
const paragraph = (text) => ({ type: 'paragraph', text });
const IMAGE = '<img src="https://pictures.example/a.jpg">';

test('links, emphasis and entities become plain text', () => {
  const html = '<p>The crew&#8217;s <a href="https://a.example"><em>robot</em> arm</a>&nbsp;moved.';

  expect(parse(html)).toEqual([paragraph('The crew’s robot arm moved.')]);
});

test('text outside a paragraph is kept, and an empty paragraph is not', () => {
  expect(parse('<div>Loose <b>words</b><p> </p></div>')).toEqual([paragraph('Loose words')]);
});

test('scripts, styles, players and controls leave nothing', () => {
  const html = `<script>alert(1)</script><style>p {}</style><iframe>Player</iframe>
    <p onclick="alert(1)">Text<button>Share</button><svg><title>Icon</title></svg></p>`;

  expect(parse(html)).toEqual([paragraph('Text')]);
});

test("the web page's lists of other articles are left out", () => {
  const html = `<div class="wp-block-nasa-blocks-related-articles"><h2>More</h2>${IMAGE}</div>`;

  expect(parse(html)).toEqual([]);
});

test("of the web page's header, only the image and its credit are kept", () => {
  const html = `<div class="hds-article-hero-header">
    <div><p>2 min read</p><h1>Title</h1><figure>${IMAGE}</figure></div>
    <div><figcaption><div class="hds-credits">Credits: Its maker</div></figcaption></div></div>`;

  expect(parse(html)).toMatchObject([{ type: 'image', credit: 'Its maker' }]);
});

test('the words of a nested list do not run together', () => {
  expect(parse('<ol><li>Dock<ul><li>slowly</li></ul></li> <li>Unpack</li></ol>')).toEqual([
    { type: 'list', ordered: true, items: ['Dock slowly', 'Unpack'] },
  ]);
});

test('a table becomes a list of its rows', () => {
  const [list] = parse('<table><tr><th>Height</th><td>420 km</td></tr></table>');

  expect(list.items).toEqual(['Height · 420 km']);
});

test('a caption and credit that follow the figure belong to its image', () => {
  const html = `<div><figure><a href="/large">${IMAGE}</a></figure>
    <figcaption><div>A capsule docks.</div><div class="hds-credits">Its maker</div></figcaption></div>`;

  expect(parse(html)).toMatchObject([{ caption: 'A capsule docks.', credit: 'Its maker' }]);
});

test("an image does not take its neighbour's caption", () => {
  const html = `<div><figure>${IMAGE}</figure>
    <figure>${IMAGE}<figcaption>Second</figcaption></figure></div>`;

  expect(parse(html)).toMatchObject([{ caption: null }, { caption: 'Second' }]);
});

test('the smallest copy of an image that fills a phone is chosen', () => {
  const srcset = '/a.jpg 1920w, /a.jpg?resize=300,169 300w, /a.jpg?resize=1024,576&amp;q=1 1024w';

  const [image] = parse(`<img src="/a.jpg" srcset="${srcset}">`);

  expect(image.url).toBe('https://articles.example/a.jpg?resize=1024,576&q=1');
});

for (const address of ['http://pictures.example/a.jpg', 'javascript:alert(1)', 'data:,', '']) {
  test(`an image at "${address}" is dropped`, () => {
    expect(parse(`<img src="${address}">`)).toEqual([]);
  });
}

test('any jumble of tags gives valid blocks with no markup in them', () => {
  const tags = 'p div h2 ul li table tr td a figure figcaption script'.split(' ');
  const piece = fc.constantFrom(
    ...tags.flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
    ...[IMAGE, '<img src="http://a.example">', '<br>', '<!-- note -->', 'words', '&amp;', '\0'],
  );

  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const blocks = blockSchema.array().parse(parse(pieces.join('')));

      expect(JSON.stringify(blocks)).not.toMatch(/[<>]|&amp;|\\u0000/);
    }),
    { numRuns: 1000 },
  );
});

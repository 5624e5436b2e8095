import { withArticle } from './contentCache';

const anArticle = (id, characters = 10) => ({
  id,
  blocks: [{ type: 'paragraph', text: 'x'.repeat(characters) }],
});
const idsAfterOpening = (articles) => articles.reduce(withArticle, []).map(({ id }) => id);

test('the cache holds the last 40 articles', () => {
  const ids = idsAfterOpening(Array.from({ length: 50 }, (_, index) => anArticle(index)));

  expect([ids[0], ids.at(-1)]).toEqual([49, 10]);
});

test('long articles make room sooner', () => {
  expect(idsAfterOpening(['a', 'b', 'c'].map((id) => anArticle(id, 200_000)))).toEqual(['c', 'b']);
});

test('an article too long to keep does not empty the cache', () => {
  expect(idsAfterOpening([anArticle('short'), anArticle('huge', 600_000)])).toEqual(['short']);
});

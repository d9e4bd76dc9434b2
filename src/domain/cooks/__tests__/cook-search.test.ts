import { buildCook, buildGrill, createTestId } from '@test/builders';

import { buildCookSearchIndex, EMPTY_COOK_SEARCH, searchCooks } from '../cook-search';

const kamado = buildGrill({ id: createTestId(), name: 'Big red' });
const cooks = [
  buildCook({
    title: 'Jalapeño poppers',
    proteins: ['vegetables'],
    technique: 'direct',
    rating: 3,
  }),
  buildCook({ title: 'Brisket', notes: 'Stalled for hours', grillId: kamado.id, rating: 5 }),
  buildCook({ title: 'Joe’s ribs', status: 'planned', proteins: ['beef', 'pork'] }),
];
const searchIndex = buildCookSearchIndex(cooks, new Map([[kamado.id, kamado]]));

test.each([
  [{ query: 'JALAPENO' }, 'Jalapeño poppers'],
  [{ query: "joe's" }, 'Joe’s ribs'],
  [{ query: 'stalled' }, 'Brisket'],
  [{ query: ' red  brisk ' }, 'Brisket'],
  [{ protein: 'pork' }, 'Joe’s ribs'],
  [{ technique: 'direct' }, 'Jalapeño poppers'],
  [{ grillId: kamado.id }, 'Brisket'],
  [{ status: 'planned' }, 'Joe’s ribs'],
  [{ minRating: 4 }, 'Brisket'],
  [{ query: 'ri', status: 'completed' }, 'Brisket'],
])('the search %j finds only "%s"', (search, expectedTitle) => {
  const matches = searchCooks(searchIndex, { ...EMPTY_COOK_SEARCH, ...search });

  expect(matches.map((cook) => cook.title)).toEqual([expectedTitle]);
});

test('a cook without notes does not match "null"', () => {
  expect(searchCooks(searchIndex, { ...EMPTY_COOK_SEARCH, query: 'null' })).toEqual([]);
});

import { getCookUrl, getIdeaUrl, parseLink } from '../link';

test.each([
  ['emberlog://cooks', 'cooks'],
  ['emberlog://cooks/current', 'current_cook'],
  ['emberlog://cooks/new', 'new_cook'],
  ['emberlog://recipes/new', 'new_recipe'],
  ['emberlog://stats', 'stats'],
  ['emberlog:///stats/', 'stats'],
  ['Emberlog://Cooks/New', 'new_cook'],
  ['emberlog://stats?source=widget#top', 'stats'],
])('parseLink reads %s as %s', (url, kind) => {
  expect(parseLink(url)).toEqual({ kind });
});

test('parseLink reads the URL of a cook', () => {
  expect(parseLink(getCookUrl('12ab'))).toEqual({ kind: 'cook', cookId: '12ab' });
});

test('parseLink reads the URL of an idea', () => {
  expect(parseLink(getIdeaUrl('jerk-legs'))).toEqual({ kind: 'idea', ideaId: 'jerk-legs' });
});

test.each([
  '',
  'emberlog://',
  'emberlog://ideas',
  'emberlog://grills/12ab',
  'emberlog://cooks/12ab/delete',
  'otherapp://stats',
])('parseLink returns null for "%s"', (url) => {
  expect(parseLink(url)).toBeNull();
});

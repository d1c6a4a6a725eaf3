import {
  createItem,
  createItemSeries,
  createLaunchedItem,
  SEARCH_OPTIONS,
} from '../../../test/searchFixtures';
import { createSearchIndex, type SearchItem } from './searchIndex';
import { findShortestDigits } from './shortestDigits';

function findDigits(items: SearchItem[], itemId: string) {
  return findShortestDigits(createSearchIndex(items), itemId, SEARCH_OPTIONS);
}

it('finds the first digit at which the item overtakes the others', () => {
  const items = [createItem('Mail'), createItem('Maps')];
  expect(findDigits(items, 'Maps')).toEqual({ digits: '627', isFirst: true });
});

it('gets shorter when the item is launched', () => {
  const items = [createItem('Mail'), createLaunchedItem('Maps', 1)];
  expect(findDigits(items, 'Maps')).toEqual({ digits: '6', isFirst: true });
});

it('uses a later word when that is shorter', () => {
  const items = [createItem('Google'), createItem('Google Maps')];
  expect(findDigits(items, 'Google Maps')).toEqual({ digits: '6', isFirst: true });
});

it('uses the initials when they are shorter', () => {
  const items = [createItem('Google'), createItem('Photos'), createItem('Google Photos')];
  expect(findDigits(items, 'Google Photos')).toEqual({ digits: '47', isFirst: true });
});

it('uses the alternate label when that is shorter', () => {
  const items = [createItem('Phone'), createItem('Post', { alternateLabel: 'Gmail' })];
  expect(findDigits(items, 'Post')).toEqual({ digits: '4', isFirst: true });
});

it('finds the shortest input with the best rank when the item is never first', () => {
  const items = [createLaunchedItem('Maps Go', 5), createItem('Mail'), createItem('Maps')];
  expect(findDigits(items, 'Maps')).toEqual({ digits: '627', isFirst: false });
});

it('skips inputs whose result limit excludes the item', () => {
  const launchedItems = createItemSeries('Notes', 9).map((item) => ({ ...item, launchCount: 1 }));
  expect(findDigits([...launchedItems, createItem('Notes')], 'Notes')).toEqual({
    digits: '6683',
    isFirst: false,
  });
});

it('gives the whole code when the result limit always excludes the item', () => {
  const items = [...createItemSeries('Ta', 8), createItem('UB')];
  expect(findDigits(items, 'UB')).toEqual({ digits: '82', isFirst: false });
});

it('gives no digits for an unknown id', () => {
  expect(findDigits([createItem('Maps')], 'Mail')).toEqual({ digits: '', isFirst: false });
});

import {
  createItem,
  createItemSeries,
  createLaunchedItem,
  SEARCH_OPTIONS,
} from '../../../test/searchFixtures';
import { createSearchIndex, searchItems, type SearchIndex, type SearchItem } from './searchIndex';

const LEARNING_OFF = { ...SEARCH_OPTIONS, isLearningEnabled: false };

function searchIndexLabels(index: SearchIndex, digits: string, options = SEARCH_OPTIONS): string[] {
  return searchItems(index, digits, options).map(({ item }) => item.label);
}

function searchLabels(items: SearchItem[], digits: string, options = SEARCH_OPTIONS): string[] {
  return searchIndexLabels(createSearchIndex(items), digits, options);
}

const isMatch = (label: string, digits: string) =>
  searchLabels([createItem(label)], digits).length === 1;

describe('matching', () => {
  it.each([
    ['Calculator', '225'],
    ['Łódź Bus', '5639'],
    ['Straße', '7872773'],
    ['Téléphone', '8353'],
    ['İzmir Kart', '4964'],
    ["O'Learn", '6532'],
    ['F-Droid', '3'],
    ['F-Droid', '33'],
    ['F-Droid', '337'],
    ['YouTube', '98'],
    ['YouTube', '8823'],
    ['abc123', '123'],
    ['1Password', '172'],
    ['Почта', '7624'],
    ['微信', '99'],
    ['微信', '934'],
    ['QQ音乐', '77946983'],
    ['🔥 Deals', '332'],
    ['🎮', '1'],
  ])('finds %s by %s', (label, digits) => {
    expect(isMatch(label, digits)).toBe(true);
  });

  it.each([
    ['a space', 'Google Maps', '627'],
    ['punctuation', 'Booking.com', '266'],
    ['a symbol', 'Foo+Bar', '227'],
    ['a case change in another script', 'МегаФон', '366'],
    ['a digit', '1Password', '727'],
    ['each Han character', '支付宝', '226'],
    ['the end of a Han run', '微信work', '967'],
    ['a silent first letter', 'بنك الرياض', '57'],
  ])('starts a word at %s', (_boundary, label, digits) => {
    expect(isMatch(label, digits)).toBe(true);
  });

  it.each([
    ['an apostrophe', "O'Learn", '532'],
    ['a typographic apostrophe', 'O’Learn', '532'],
    ['a soft hyphen', 'Ein\u00ADstellungen', '783'],
    ['an upper-to-lower case change', 'VLCplayer', '752'],
    ['a capital in the transliteration', '카카오톡', '864'],
    ['the middle of a word', 'Calculator', '528'],
  ])('starts no word at %s', (_position, label, digits) => {
    expect(isMatch(label, digits)).toBe(false);
  });

  it('runs on from a later word into the next', () => {
    expect(isMatch('Google Play Store', '752978')).toBe(true);
  });

  it('matches five initials', () => {
    expect(isMatch('All Day Good Jazz Music', '23456')).toBe(true);
  });

  it('matches initials only from the first word', () => {
    expect(isMatch('Google Play Store', '77')).toBe(false);
  });

  it('does not match an input longer than the code', () => {
    expect(isMatch('Maps', '62777')).toBe(false);
  });

  it('gives no results for an empty input', () => {
    expect(searchLabels([createItem('Maps', { pinnedSlot: 0 })], '')).toEqual([]);
  });

  it('lists an item once when several of its words match', () => {
    expect(searchLabels([createItem('Mail Maps Music')], '6')).toHaveLength(1);
  });

  it.each(['767', '462'])('finds a renamed app by either name: %s', (digits) => {
    const items = [createItem('Post', { alternateLabel: 'Gmail' })];
    expect(searchLabels(items, digits)).toEqual(['Post']);
  });
});

describe('ranking', () => {
  it('ranks a launched app above one that was never launched', () => {
    const items = [createItem('Mail'), createLaunchedItem('Maps', 10)];
    expect(searchLabels(items, '6')).toEqual(['Maps', 'Mail']);
  });

  it.each([
    [13.9, 'Maps'],
    [14.1, 'Mail'],
  ])('halves a count in 14 days: after %d days %s is first', (daysAgo, expectedLabel) => {
    const items = [createLaunchedItem('Mail', 5), createLaunchedItem('Maps', 10, daysAgo)];
    expect(searchLabels(items, '6')[0]).toBe(expectedLabel);
  });

  it('counts a launch time in the future as now', () => {
    const items = [createLaunchedItem('Mail', 5, -365), createLaunchedItem('Maps', 6)];
    expect(searchLabels(items, '6')).toEqual(['Maps', 'Mail']);
  });

  it.each([
    [999, 'Music'],
    [1001, 'Google Maps'],
  ])('adds 1000 for the first word: against %d launches %s is first', (count, expectedLabel) => {
    const items = [createLaunchedItem('Google Maps', count), createItem('Music')];
    expect(searchLabels(items, '6')[0]).toBe(expectedLabel);
  });

  it('keeps the bonus while the input runs on from the first word', () => {
    const items = [createLaunchedItem('Best Gopro', 50), createItem('Go Pro')];
    expect(searchLabels(items, '46776')).toEqual(['Go Pro', 'Best Gopro']);
  });

  it('drops the bonus when a longer input matches only a later word', () => {
    const items = [createLaunchedItem('Photo Photon', 50), createItem('Photon')];
    expect(searchLabels(items, '746866')).toEqual(['Photon', 'Photo Photon']);
  });

  it('gives no bonus for initials', () => {
    const items = [createLaunchedItem('YouTube', 50), createItem('Zulip')];
    expect(searchLabels(items, '98')).toEqual(['Zulip', 'YouTube']);
  });

  it('gives the bonus to the first word after an emoji', () => {
    const items = [createLaunchedItem('Best Deals', 50), createItem('🔥 Deals')];
    expect(searchLabels(items, '332')).toEqual(['🔥 Deals', 'Best Deals']);
  });

  it('gives the bonus for the first word of the alternate label', () => {
    const renamedItem = createItem('Work Mail', { alternateLabel: 'Mail' });
    expect(searchLabels([createLaunchedItem('Air Mail', 50), renamedItem], '624')[0]).toBe(
      'Work Mail',
    );
  });

  it('sorts equal scores alphabetically', () => {
    const items = ['Notes', 'Музыка', 'maps', 'Mail'].map((label) => createItem(label));
    expect(searchLabels(items, '6')).toEqual(['Mail', 'maps', 'Музыка', 'Notes']);
  });

  it('sorts equal labels by id', () => {
    const items = ['work', 'personal'].map((id) => createItem('Mail', { id }));
    const results = searchItems(createSearchIndex(items), '6', SEARCH_OPTIONS);
    expect(results.map(({ item }) => item.id)).toEqual(['personal', 'work']);
  });

  it('puts matching pins first, in slot order', () => {
    const items = [
      createLaunchedItem('Mail', 5000),
      createItem('Maps', { pinnedSlot: 3 }),
      createItem('Phone', { pinnedSlot: 0 }),
      createItem('YT Music', { pinnedSlot: 1 }),
    ];
    expect(searchLabels(items, '6')).toEqual(['YT Music', 'Maps', 'Mail']);
  });

  it('ignores usage and the bonus with learning off', () => {
    const items = [createLaunchedItem('Maps', 10), createItem('Mail'), createItem('Apple Music')];
    expect(searchLabels(items, '6', LEARNING_OFF)).toEqual(['Apple Music', 'Mail', 'Maps']);
  });

  it('puts pins first with learning off', () => {
    const items = [createItem('Mail'), createItem('Maps', { pinnedSlot: 2 })];
    expect(searchLabels(items, '6', LEARNING_OFF)).toEqual(['Maps', 'Mail']);
  });

  it.each([
    ['6', 8],
    ['668', 8],
    ['6683', 20],
  ])('limits the results of %s to %d', (digits, expectedCount) => {
    expect(searchLabels(createItemSeries('Note', 20), digits)).toHaveLength(expectedCount);
  });

  it('applies the limit after ranking', () => {
    const items = [...createItemSeries('Note', 20), createLaunchedItem('Outlook', 1)];
    expect(searchLabels(items, '6')[0]).toBe('Outlook');
  });
});

describe('createSearchIndex with a previous index', () => {
  const previousIndex = createSearchIndex([createItem('Mail'), createItem('Maps')]);
  const afterLaunch = [createItem('Mail'), createLaunchedItem('Maps', 1)];

  it('ranks by the new usage', () => {
    const index = createSearchIndex(afterLaunch, previousIndex);
    expect(searchIndexLabels(index, '6')).toEqual(['Maps', 'Mail']);
  });

  it('leaves the previous index unchanged', () => {
    createSearchIndex(afterLaunch, previousIndex);
    expect(searchIndexLabels(previousIndex, '6')).toEqual(['Mail', 'Maps']);
  });

  it('reuses the prefix table after a launch', () => {
    const index = createSearchIndex(afterLaunch, previousIndex);
    expect(index.prefixTable).toBe(previousIndex.prefixTable);
  });

  it('does not encode a known label again after an install', () => {
    const index = createSearchIndex([createItem('Clock'), ...afterLaunch], previousIndex);
    expect(index.encodedLabels.get('Maps')).toBe(previousIndex.encodedLabels.get('Maps'));
  });

  it('releases the encodings of removed items', () => {
    const index = createSearchIndex([createItem('Maps')], previousIndex);
    expect([...index.encodedLabels.keys()]).toEqual(['Maps']);
  });

  it.each([{ label: 'Atlas' }, { alternateLabel: 'Atlas' }])('indexes a change to %j', (fields) => {
    const items = [createItem('Mail'), createItem('Maps', fields)];
    expect(searchIndexLabels(createSearchIndex(items, previousIndex), '285')).toHaveLength(1);
  });
});

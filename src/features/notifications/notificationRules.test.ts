import type { PostedNotification } from '../../services/NotificationListener';
import { filterListableNotifications, getDismissalKeys } from './notificationRules';

function createNotification(key: string, fields?: Partial<PostedNotification>): PostedNotification {
  return {
    key,
    profileId: 0,
    packageName: 'com.example.mail',
    appLabel: 'Mail',
    title: key,
    text: '',
    postedAt: 0,
    groupKey: key,
    isGroupSummary: false,
    isOngoing: false,
    isMedia: false,
    isSilent: false,
    isClearable: true,
    ...fields,
  };
}

const SUMMARY = createNotification('summary', { groupKey: 'inbox', isGroupSummary: true });
const FIRST_CHILD = createNotification('first', { groupKey: 'inbox' });
const SECOND_CHILD = createNotification('second', { groupKey: 'inbox' });
const GROUP = [SUMMARY, FIRST_CHILD, SECOND_CHILD];

describe('filterListableNotifications', () => {
  test('orders the newest first', () => {
    const older = createNotification('older', { postedAt: 1 });
    const newer = createNotification('newer', { postedAt: 2 });
    expect(filterListableNotifications([older, newer])).toEqual([newer, older]);
  });

  test.each(['isOngoing', 'isMedia'])('leaves out a notification with %s', (flag) => {
    expect(filterListableNotifications([createNotification('flagged', { [flag]: true })])).toEqual(
      [],
    );
  });

  test('leaves out a summary that has children', () => {
    expect(filterListableNotifications(GROUP)).toEqual([FIRST_CHILD, SECOND_CHILD]);
  });

  test('keeps a summary that has no children', () => {
    expect(filterListableNotifications([SUMMARY])).toEqual([SUMMARY]);
  });
});

describe('getDismissalKeys', () => {
  test('keeps the summary while another child remains', () => {
    expect(getDismissalKeys(GROUP, [FIRST_CHILD])).toEqual(['first']);
  });

  test('adds the summary to its last children', () => {
    expect(getDismissalKeys(GROUP, GROUP.slice(1))).toEqual(['first', 'second', 'summary']);
  });

  test('keeps the childless summary of another group', () => {
    const other = createNotification('other');
    expect(getDismissalKeys([SUMMARY, other], [other])).toEqual(['other']);
  });

  test('keeps a child that is not clearable, and its summary', () => {
    const children = [FIRST_CHILD, { ...SECOND_CHILD, isClearable: false }];
    expect(getDismissalKeys([SUMMARY, ...children], children)).toEqual(['first']);
  });
});

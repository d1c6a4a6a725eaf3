import { WORK_PROFILE_ID, type AppDefinition } from '../packageManager';

const BLUE = '#2f7cf6';
const BROWN = '#a1683a';
const CORAL = '#ef5b4c';
const CYAN = '#1499c4';
const GREEN = '#20b865';
const GREY = '#5b6272';
const INDIGO = '#5560e8';
const OLIVE = '#6f9a2b';
const ORANGE = '#f7941e';
const PINK = '#e2509a';
const PURPLE = '#a353f0';
const RED = '#e0455a';
const TEAL = '#159c8c';
const YELLOW = '#dba400';

const SYSTEM_APPS: AppDefinition[] = [
  { name: 'Phone', glyph: 'Phone', color: GREEN, linkPrefixes: ['tel:'] },
  { name: 'Messages', glyph: 'MessageCircle', color: BLUE, linkPrefixes: ['sms:', 'smsto:'] },
  { name: 'Camera', glyph: 'Camera', color: GREY },
  { name: 'Browser', glyph: 'Compass', color: CYAN, linkPrefixes: ['http://', 'https://'] },
  { name: 'Clock', glyph: 'Clock', color: INDIGO },
  { name: 'Contacts', glyph: 'UserRound', color: TEAL },
  { name: 'Files', glyph: 'FolderOpen', color: YELLOW },
  { name: 'Settings', glyph: 'Settings', color: GREY },
  { name: 'Store', glyph: 'ShoppingBag', color: BLUE, linkPrefixes: ['market:'] },
];

const CHAT_APPS: AppDefinition[] = [
  {
    name: 'Chat',
    packageName: 'com.whatsapp',
    glyph: 'MessageSquare',
    color: TEAL,
    linkPrefixes: ['whatsapp:', 'https://wa.me/'],
  },
  {
    name: 'Group Chat',
    packageName: 'org.telegram.messenger',
    glyph: 'MessagesSquare',
    color: CYAN,
    linkPrefixes: ['tg:', 'https://t.me/'],
  },
  {
    name: 'Secure Chat',
    packageName: 'org.thoughtcrime.securesms',
    glyph: 'MessageSquareLock',
    color: INDIGO,
    linkPrefixes: ['sgnl:', 'https://signal.me/'],
  },
];

const OTHER_APPS: AppDefinition[] = [
  { name: 'Audiobooks', glyph: 'Headphones', color: ORANGE },
  { name: 'Authenticator', glyph: 'ShieldCheck', color: GREY },
  { name: 'Bank', glyph: 'Landmark', color: TEAL },
  { name: 'Books', glyph: 'BookOpen', color: BROWN },
  { name: 'Budget', glyph: 'PiggyBank', color: PINK },
  { name: 'Calculator', glyph: 'Calculator', color: ORANGE },
  { name: 'Calendar', glyph: 'Calendar', color: BLUE },
  { name: 'Chess', glyph: 'Crown', color: OLIVE, isOnSdCard: true, hasMonochromeIcon: false },
  { name: 'Cloud Drive', glyph: 'Cloud', color: CYAN },
  { name: 'Crossword', glyph: 'Grid3x3', color: GREY, isOnSdCard: true },
  { name: 'Cycling', glyph: 'Bike', color: CORAL },
  { name: 'Dating', glyph: 'Heart', color: PINK },
  { name: 'Diary', glyph: 'NotebookPen', color: PURPLE },
  { name: 'Dictionary', glyph: 'BookA', color: RED },
  { name: 'Documents', glyph: 'FileText', color: BLUE },
  { name: 'Fitness', glyph: 'Dumbbell', color: GREEN },
  { name: 'Flights', glyph: 'Plane', color: INDIGO },
  { name: 'Food Delivery', glyph: 'Utensils', color: CORAL },
  { name: 'Forum', glyph: 'UsersRound', color: ORANGE },
  { name: 'Health', glyph: 'HeartPulse', color: RED },
  { name: 'Hotels', glyph: 'BedDouble', color: BROWN },
  { name: 'Languages', glyph: 'GraduationCap', color: OLIVE },
  { name: 'Loyalty Cards', glyph: 'CreditCard', color: INDIGO },
  { name: 'Mail', glyph: 'Mail', color: RED, linkPrefixes: ['mailto:'] },
  { name: 'Maps', glyph: 'MapPin', color: CORAL, linkPrefixes: ['geo:'] },
  { name: 'Meditation', glyph: 'Flower2', color: TEAL },
  { name: 'Music', glyph: 'Music', color: PURPLE },
  { name: 'News', glyph: 'Newspaper', color: GREY },
  { name: 'Notes', glyph: 'StickyNote', color: YELLOW },
  { name: 'Parcels', glyph: 'Package', color: BROWN },
  { name: 'Parking', glyph: 'SquareParking', color: BLUE, hasMonochromeIcon: false },
  { name: 'Passwords', glyph: 'KeyRound', color: INDIGO },
  { name: 'Photos', glyph: 'Image', color: PINK },
  { name: 'Podcasts', glyph: 'Podcast', color: PURPLE },
  { name: 'Radio', glyph: 'Radio', color: CORAL },
  { name: 'Recorder', glyph: 'Mic', color: RED },
  { name: 'Scanner', glyph: 'ScanLine', color: CYAN },
  { name: 'Smart Home', glyph: 'Lightbulb', color: YELLOW },
  { name: 'Social', glyph: 'AtSign', color: BLUE },
  { name: 'Tasks', glyph: 'ListChecks', color: GREEN },
  { name: 'Taxi', glyph: 'CarTaxiFront', color: YELLOW },
  { name: 'Timesheet', glyph: 'CalendarClock', color: OLIVE, profileId: WORK_PROFILE_ID },
  { name: 'Trains', glyph: 'TrainFront', color: GREEN },
  { name: 'Translate', glyph: 'Languages', color: BLUE },
  { name: 'Video', glyph: 'Play', color: RED },
  { name: 'Wallet', glyph: 'Wallet', color: GREY },
  { name: 'Weather', glyph: 'CloudSun', color: CYAN },
  { name: 'Yoga', glyph: 'PersonStanding', color: PURPLE },
];

/** No app matches 4-7-2. Only Phone and Photos match 7-4-6, and only Photos matches 7-4-6-8. */
export const SAMPLE_APPS: readonly AppDefinition[] = [
  ...SYSTEM_APPS.map((app) => ({ ...app, isSystemApp: true })),
  ...CHAT_APPS,
  ...OTHER_APPS,
];

/** The sample apps, followed by apps whose labels combine two sample names. */
export function generateApps(appCount: number): AppDefinition[] {
  const combinedApps = OTHER_APPS.flatMap((first) =>
    OTHER_APPS.filter((second) => second !== first).map((second) => ({
      name: `${second.name} ${first.name}`,
      glyph: second.glyph,
      color: first.color,
    })),
  );
  return [...SAMPLE_APPS, ...combinedApps].slice(0, appCount);
}

export const INITIAL_SCHEMA = [
  `CREATE TABLE apps (
    id TEXT PRIMARY KEY,
    profile_id INTEGER NOT NULL,
    package_name TEXT NOT NULL,
    activity_name TEXT NOT NULL,
    label TEXT NOT NULL,
    icon_uri TEXT,
    monochrome_icon_uri TEXT,
    is_system_app INTEGER NOT NULL,
    is_available INTEGER NOT NULL,
    alias TEXT,
    folder_id TEXT,
    launch_delay_sec INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE shortcuts (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('call', 'chat', 'web')),
    label TEXT NOT NULL,
    target TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE pins (
    slot INTEGER PRIMARY KEY,
    item_id TEXT NOT NULL UNIQUE
  ) STRICT`,
  `CREATE TABLE item_usage (
    item_id TEXT PRIMARY KEY,
    launch_count INTEGER NOT NULL,
    last_launched_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE todos (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    due_date TEXT NOT NULL,
    completed_on TEXT,
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE widget_slots (
    id TEXT PRIMARY KEY,
    stack_id TEXT NOT NULL,
    system_widget_id INTEGER NOT NULL,
    provider TEXT NOT NULL,
    profile_id INTEGER NOT NULL,
    package_name TEXT NOT NULL,
    label TEXT NOT NULL,
    height_preset TEXT NOT NULL CHECK (height_preset IN ('S', 'M', 'L')),
    sort_order INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE lyrics_cache (
    title TEXT NOT NULL,
    artist TEXT NOT NULL,
    duration_sec INTEGER NOT NULL,
    lrc TEXT,
    fetched_at INTEGER NOT NULL,
    PRIMARY KEY (title, artist, duration_sec)
  ) STRICT`,
  `CREATE TABLE records (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT`,
];

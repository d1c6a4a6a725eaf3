export const common = {
  common: {
    appName: 'Ninekey',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    deleteQuestion: 'Delete “{{name}}”?',
    done: 'Done',
    edit: 'Edit',
    gotIt: 'Got it',
    name: 'Name',
    notNow: 'Not now',
    off: 'Off',
    on: 'On',
    rename: 'Rename',
    retry: 'Try again',
    save: 'Save',
    undo: 'Undo',
    appCount_one: '{{count}} app',
    appCount_other: '{{count}} apps',
    sizes: { S: 'Small', M: 'Medium', L: 'Large' },
    textRequired: 'Type something first',
    textTooLong: 'Use {{maxLength}} characters or fewer',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you typed has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Ninekey hit a problem',
    message:
      "Your apps and settings are safe. If it keeps happening, you can choose another home app in Android's settings.",
    openSettings: 'Open Android settings',
  },
  storage: {
    title: 'Storage problem',
    full: "Couldn't save: your phone's storage is full",
    saveFailed: "Couldn't save. Please try again",
    restore: 'Restore a backup',
    issues: {
      databaseDamaged: {
        title: 'Your saved setup was damaged',
        detail:
          'Pins, folders, shortcuts, to-dos and widgets start afresh. Hidden apps stay hidden, and the damaged file was kept.',
      },
      databaseUnavailable: {
        title: "Your saved setup can't be opened",
        detail:
          "You can open apps, but changes can't be saved. Free up some space, then restart your phone.",
      },
      settingsDamaged: {
        title: 'Some settings were damaged',
        detail: 'Those are back at their defaults. The damaged copy was kept.',
      },
      settingsUnreadable: {
        title: "Your settings can't be read",
        detail: 'Defaults are in use, and changes last only until you restart your phone.',
      },
      writeFailed: {
        title: 'Recent changes were not saved',
        detail: "Your phone's storage may be full. Free up some space, and Ninekey will try again.",
      },
    },
  },
} as const;

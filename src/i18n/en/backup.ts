export const backup = {
  backup: {
    title: 'Backup and restore',
    subtitle: 'Move your setup to another phone with one file.',
    contents:
      'A backup holds your settings, pins, folders, shortcuts, app names, launch delays and hidden apps. It holds no passkey, to-dos or widgets.',
    export: 'Export a backup',
    exportHint: 'Save your setup to a file',
    exported: 'Backup saved',
    exportFailed: "Couldn't save the backup",
    restore: 'Restore a backup',
    restoreHint: 'See what it holds, then decide',
    storageUnavailable: "Backups can't be used until the storage problem is fixed",
    progress: {
      exporting: 'Saving your backup…',
      picking: 'Opening your backup…',
      restoring: 'Restoring…',
    },
    warning: {
      title: 'This file is not encrypted',
      message:
        'Anyone who opens it can read the names of your hidden apps, and the numbers and links in your shortcuts. To-dos and widgets are not included.',
      confirm: 'Choose where to save',
    },
    invalid: "This file isn't a valid backup",
    nothingChanged: 'Nothing was changed.',
    chooseAnother: 'Choose another file',
    problems: {
      tooLarge: 'It is larger than 5 MB.',
      unreadable: 'It could not be read.',
      empty: 'It is empty.',
      notUtf8: 'It is not UTF-8 text. If you edited it, save it again as UTF-8.',
      notJson: 'It is incomplete, or not a JSON file.',
      notBackup: 'It was not made by Ninekey.',
      newerVersion: 'It was made by a newer version. Update Ninekey and try again.',
      invalidValue: 'The value at {{path}} is missing or not allowed.',
      duplicateValue: 'The value at {{path}} appears twice.',
      unknownReference: 'The value at {{path}} points to something that is not in the file.',
    },
    review: {
      title: 'Restore this backup?',
      exportedOn: 'Made on {{date}}.',
      warning:
        'It replaces your settings, pins, folders and shortcuts. To-dos and widgets stay, and hidden apps stay hidden.',
      confirm: 'Restore',
    },
    result: { title: 'Backup restored', subtitle: 'Your setup is ready on Home.' },
    summary: {
      shortcutCount: 'Shortcuts',
      folderCount: 'Folders',
      pinCount: 'Pins',
      appCount: 'Apps with your settings',
      hiddenCount: 'Hidden apps',
      skippedCount: 'Skipped: not installed',
    },
    biometrics: {
      title: 'Use biometrics for the vault?',
      message:
        'They were on when this backup was made. Anyone whose fingerprint is on this phone could open the vault.',
    },
  },
} as const;

export const settings = {
  settings: {
    notDefaultHome: 'Ninekey is not your home app',
    appearance: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark', monochrome: 'Mono' },
    dynamicColor: 'Dynamic colour',
    dynamicColorHint: 'Match your wallpaper',
    dynamicColorInMonochrome: 'Shows when the theme is not Mono',
    dynamicColorUnavailable: 'Needs Android 12 or later',
    wallpaper: 'Wallpaper',
    wallpaperFailed: "Couldn't open the wallpaper settings",
    options: {
      font: 'Font',
      keypadColor: 'Keypad colour',
      labelSize: 'Label size',
      monochrome: 'Monochrome',
    },
    fonts: {
      outfit: 'Outfit',
      inter: 'Inter',
      spaceGrotesk: 'Space Grotesk',
      jetBrainsMono: 'JetBrains Mono',
      pixelify: 'Pixelify Sans',
    },
    fontSample: 'Spell it. Open it. 09:41',
    colors: {
      default: 'Default',
      forest: 'Forest',
      ocean: 'Ocean',
      plum: 'Plum',
      wine: 'Wine',
      mint: 'Mint',
      sky: 'Sky',
      sand: 'Sand',
      coral: 'Coral',
      lemon: 'Lemon',
    },
    colorInMonochrome: 'The colour shows when the theme is not Mono.',
    hexColor: 'Hex code',
    hexColorInvalid: 'Enter six characters from 0–9 and A–F, such as #1D4E89',
    search: 'Search',
    quickOpen: 'Quick Open',
    quickOpenHint: 'Open the only match by itself',
    learning: 'Learning',
    learningHint: 'Most-used apps come first',
    resetUsage: {
      action: 'Reset usage stats',
      title: 'Reset usage stats?',
      message: 'Ninekey forgets which apps you use most, and starts learning again. Pins stay.',
      confirm: 'Reset',
      done: 'Usage stats reset',
    },
    home: 'On Home',
    permissions: 'Permissions',
  },
  storageIssues: {
    seeDetails: 'See what happened',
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
    settingsLost: {
      title: 'Your settings were lost',
      detail: 'They are back at their defaults. If you bought Premium, restore it from Settings.',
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
  about: {
    title: 'About',
    version: 'A T9 launcher for Android\nVersion {{version}}',
    licenses: 'Open-source licences',
    privacy: {
      title: 'Privacy',
      data: {
        title: 'Everything stays on your phone',
        detail:
          'No account, no analytics and no cloud backup. Ninekey collects and shares no data.',
      },
      notifications: {
        title: 'Notifications are never stored',
        detail: 'They are held in memory to show them to you, and nowhere else.',
      },
      network: {
        title: 'Online only when you ask',
        detail:
          'Lyrics come from a server only if you enter one. Google Play is contacted only to show, buy or check Premium.',
      },
    },
  },
} as const;

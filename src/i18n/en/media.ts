export const media = {
  media: {
    commands: { play: 'Play', pause: 'Pause', next: 'Next track' },
    commandFailed: "The player didn't respond",
    openLyricsHint: 'Opens the lyrics',
    offer: {
      question: 'Show its player?',
      accept: 'Show',
      decline: 'No, thanks',
    },
    lyrics: {
      title: 'Lyrics',
      loading: 'Looking for lyrics…',
      notFound: "No lyrics. The server has none for this track, or couldn't be reached.",
      noServer: 'To see lyrics, add a lyrics server in the media filter.',
      nothingPlaying: 'Nothing is playing.',
    },
    filter: {
      title: 'Media filter',
      subtitle: 'Choose which apps may show the player and lyrics on Home.',
      apps: 'Apps',
      empty: 'Apps appear here once they play.',
      addApps: 'Choose apps',
    },
    server: {
      label: 'Lyrics server',
      privacy:
        'The title, artist and length of what you play are sent to this server. Without one, nothing is sent.',
      test: 'Test connection',
      saveAndTest: 'Save and test',
      remove: 'Remove server',
      httpsRequired: 'Start the address with https://',
      addressInvalid: "Enter only the server's address, with no spaces",
      connected: 'Saved. The server answers.',
      removed: 'Removed. Nothing is sent.',
      unreachable: "Saved, but the server didn't answer. Check the address and your connection.",
      incompatible: "Saved, but this address doesn't answer like a lyrics server.",
    },
  },
} as const;

export const premium = {
  premium: {
    name: 'Premium',
    unlock: 'Unlock with Premium',
    previewHint: 'Try it before you buy.',
    choosePlan: 'Plan',
    loadingPrices: 'Loading the price',
    restore: 'Restore purchase',
    checkAgain: 'Check again',
    manage: 'Manage subscription',
    manageFailed: "Couldn't open Google Play",
    banner: {
      free: { title: 'Get Premium', detail: 'Fonts, colours and more widgets' },
      pending: { title: 'Payment pending', detail: 'Premium starts when it goes through' },
      yearly: { title: 'Premium', detail: 'Yearly plan' },
      lifetime: { title: 'Premium', detail: 'Yours for life' },
      expired: { title: 'Premium has ended', detail: 'Your choices are kept for when you renew' },
      unverified: { title: 'Premium is paused', detail: 'Go online to confirm your purchase' },
    },
    paywall: {
      free: { title: 'Make it yours', detail: 'The keypad is free for good. Premium adds:' },
      pending: {
        title: 'Payment pending',
        detail: 'Google Play is waiting for your payment. Once it goes through, you get:',
      },
      yearly: { title: 'You have Premium', detail: 'Thank you. Your yearly plan includes:' },
      lifetime: { title: 'You have Premium', detail: 'Thank you. It is yours for life:' },
      expired: { title: 'Premium has ended', detail: 'Your choices are kept. Renew to get back:' },
      unverified: {
        title: 'Premium is paused',
        detail:
          "Google Play hasn't been reachable for a week. Go online and check again to get back:",
      },
    },
    benefits: {
      fonts: 'Custom fonts and label size',
      keypadColor: 'Any keypad colour',
      monochrome: 'Monochrome mode',
      widgets: 'Unlimited widgets',
    },
    plans: {
      yearly: {
        name: 'Yearly',
        detail: 'Renews each year, cancel any time',
        buy: 'Subscribe yearly',
      },
      lifetime: { name: 'Lifetime', detail: 'Pay once', buy: 'Buy Lifetime' },
    },
    notices: {
      cancelled: 'Purchase cancelled. You were not charged.',
      refused: "Google Play couldn't complete this. Nothing has changed.",
      unreachable: "Can't reach Google Play. Check your connection.",
      nothingToRestore: 'No purchase was found for this Google account.',
      stillPending: "The payment hasn't gone through yet.",
      restored: 'Your purchase is restored.',
    },
  },
} as const;

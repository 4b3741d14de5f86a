/** The messages of `en/` that differ in the United States. */
export const americanEnglish = {
  app: { tagline: 'Know the total before checkout' },
  onboarding: {
    scanning: {
      body: 'TagTally reads the price and adds it to your total. No typing, and one hand stays on the cart.',
    },
    prices: {
      body: 'Match the tags in your stores. You can change this later in Settings.',
    },
  },
  scanner: { torch: 'Flashlight' },
  codeScanner: { inBasket: '{{quantity}} in cart' },
  about: {
    summary: 'Version, privacy and licenses',
    licences: 'Open-source licenses',
    privacyStatement: {
      network:
        'TagTally has no account, no ads and no tracking, and it makes no network connections.',
    },
  },
  trip: { emptyTitle: 'Your cart is empty' },
};

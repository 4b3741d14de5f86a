/** The messages of `en/` that differ in the United States. */
export const americanEnglish = {
  app: { tagline: 'Know the total before checkout' },
  trip: { emptyTitle: 'Your cart is empty' },
};

export const MAX_TAX_RATES = 2;
export const MAX_OFFER_TIERS = 5;

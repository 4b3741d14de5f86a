/** 999,999,999.99: the maximum of a price, a line total and a budget. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;
export const AMOUNT_DECIMALS = 2;

export const MIN_QUANTITY = 0.001;
export const MAX_QUANTITY = 9999;
export const QUANTITY_DECIMALS = 3;

export const MAX_PERCENT = 100;
export const PERCENT_DECIMALS = 2;
export const TAX_RATE_DECIMALS = 4;

/** The cost of departing from a row's most likely reading. */
export const COSTS = {
  plausible: 0.6,
  possible: 1,
  unlikely: 1.8,
  /** Nothing in the row suggests it, so it must explain the difference alone. */
  speculative: 3,
};

/** With more freedom, some reading would balance by chance. */
export const MAX_READING_COST = 3;
/** A costlier balance can be a coincidence, so it confirms no single line. */
export const MAX_TRUSTED_COST = COSTS.unlikely;

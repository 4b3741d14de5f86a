export interface Random {
  /** Includes both ends. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickElement<Element>(elements: readonly Element[]): Element;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    getInteger: (minimum, maximum) =>
      minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
    getBoolean: probability => getFraction() < probability,
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[Math.floor(getFraction() * elements.length)] as Element,
  };
}

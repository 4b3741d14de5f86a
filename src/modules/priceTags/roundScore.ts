/** `Math.exp` differs between Hermes and V8 in its last digits. */
export function roundScore(score: number): number {
  return Math.round(score * 1000) / 1000;
}

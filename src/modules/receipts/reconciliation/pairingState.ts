import { sumValues } from '../../checkout/amounts';
import type { MinorAmount } from '../../money/types';
import { splitName } from './compareNames';
import type { Charge, IndexedLine, Pairing } from './types';

export function sumAmounts(parts: Pick<Charge, 'amountMinor'>[]): MinorAmount {
  return sumValues(parts.map(part => part.amountMinor ?? 0));
}

export function getDifference({ lines, charges }: Pairing): MinorAmount {
  return sumAmounts(lines) - sumAmounts(charges);
}

/** The pairings made so far, and the charges and lines that are still free. */
export function createPairingState(charges: Charge[], lines: IndexedLine[]) {
  const pairedParts = new Set<Charge | IndexedLine>();
  const pairings: Pairing[] = [];
  const wordsByName = new Map<string, string[]>();
  const isFree = (part: Charge | IndexedLine) => !pairedParts.has(part);

  return {
    lines,
    lastItemLine: lines.filter(line => line.kind === 'item').pop(),
    pairings,
    isFree,
    listFreeCharges: () => charges.filter(isFree),
    listFreeLines: () => lines.filter(isFree),

    getWords(name: string | null): string[] {
      const words = wordsByName.get(name ?? '') ?? splitName(name ?? '');
      wordsByName.set(name ?? '', words);
      return words;
    },

    /** Does nothing when a part of `pairing` is already paired. */
    addPairing(pairing: Pairing): void {
      const parts = [...pairing.charges, ...pairing.lines];
      if (parts.length === 0 || !parts.every(isFree)) {
        return;
      }
      parts.forEach(part => pairedParts.add(part));
      pairings.push({
        charges: [...pairing.charges],
        lines: [...pairing.lines],
      });
    },

    addLine(pairing: Pairing, line: IndexedLine): void {
      pairedParts.add(line);
      pairing.lines.push(line);
    },
  };
}

export type PairingState = ReturnType<typeof createPairingState>;

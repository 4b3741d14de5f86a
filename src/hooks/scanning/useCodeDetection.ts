import { useCallback, useRef, useState } from 'react';
import { parseCode } from '../../modules/codes/parseCode';
import type { ParsedCode, ScannedCode } from '../../modules/codes/types';
import type { ProductPurchase } from '../../modules/trips/types';
import { useRuntime, useServices } from '../shared/contexts';
import { usePreferences, useRegion } from '../shared/usePreferences';

interface Detection {
  code: ScannedCode;
  parsedCode: ParsedCode;
  lastPurchase: ProductPurchase | null;
}

/** With two codes in view, the displayed one stays until it has been absent for this long. */
const CODE_SWITCH_DELAY_MS = 500;

/** Turns the camera's repeated callbacks into one detection per code. */
export function useCodeDetection(storeName: string | null) {
  const { haptics } = useServices();
  const { storage, checkForDamage } = useRuntime();
  const syntax = usePreferences();
  const region = useRegion();
  const [detection, setDetection] = useState<Detection | null>(null);
  const currentCode = useRef<{ value?: string; seenAt: number }>({ seenAt: 0 });

  const handleCode = useCallback(
    async (code: ScannedCode) => {
      const isNew = code.value !== currentCode.current.value;
      if (
        isNew &&
        Date.now() - currentCode.current.seenAt < CODE_SWITCH_DELAY_MS
      ) {
        return;
      }
      currentCode.current = { value: code.value, seenAt: Date.now() };
      if (!isNew) {
        return;
      }
      const parsedCode = parseCode(code, { region, syntax });
      const lastPurchase =
        parsedCode.status === 'product'
          ? await storage.items
              .findLastPurchase({
                productKey: parsedCode.productKey,
                storeName,
              })
              .catch(checkForDamage)
          : null;
      if (currentCode.current.value === code.value) {
        setDetection({ code, parsedCode, lastPurchase: lastPurchase ?? null });
        haptics.triggerEffect('success');
      }
    },
    [checkForDamage, haptics, region, storage, storeName, syntax],
  );

  return { detection, handleCode };
}

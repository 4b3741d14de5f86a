import { useEffect, useRef, useState } from 'react';
import { parseCode } from '../../modules/codes/parseCode';
import type { ParsedCode, ScannedCode } from '../../modules/codes/types';
import { useServices } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';

export interface CodeDetection {
  code: ScannedCode;
  parsedCode: ParsedCode;
}

/** With two codes in view, the displayed one stays until it has been absent for this long. */
const CODE_SWITCH_DELAY_MS = 500;
/**
 * A decoder reports nothing for a code that it cannot read, so only this timeout
 * keeps the previous product from being added in its place.
 */
const DETECTION_TIMEOUT_MS = 2000;
const RESTORED_DETECTION_TIMEOUT_MS = 20_000;

/** Turns the camera's repeated callbacks into one detection, which expires once its code is absent. */
export function useCodeDetection() {
  const { haptics } = useServices();
  const syntax = usePreferences();
  const [detection, setDetection] = useState<CodeDetection | null>(null);
  const [isExpired, setIsExpired] = useState(false);
  const lastCode = useRef<{ value: string; seenAt: number } | null>(null);
  const expiryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(expiryTimer.current), []);

  function restartExpiryTimer(timeoutMs: number) {
    clearTimeout(expiryTimer.current);
    setIsExpired(false);
    expiryTimer.current = setTimeout(() => {
      lastCode.current = null;
      setIsExpired(true);
    }, timeoutMs);
  }

  function handleCode(code: ScannedCode) {
    const previous = lastCode.current;
    if (code.value !== previous?.value) {
      if (previous && Date.now() - previous.seenAt < CODE_SWITCH_DELAY_MS) {
        return;
      }
      const parsedCode = parseCode(code, syntax);
      setDetection({ code, parsedCode });
      haptics.triggerEffect(
        parsedCode.status === 'product' ? 'success' : 'warning',
      );
    }
    lastCode.current = { value: code.value, seenAt: Date.now() };
    restartExpiryTimer(DETECTION_TIMEOUT_MS);
  }

  return {
    detection: isExpired ? null : detection,
    handleCode,
    /** Defined while there is an expired product to display again. */
    restoreDetection:
      isExpired && detection?.parsedCode.status === 'product'
        ? () => restartExpiryTimer(RESTORED_DETECTION_TIMEOUT_MS)
        : undefined,
  };
}

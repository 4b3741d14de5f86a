import { useRef } from 'react';

/** Wraps `action` so that calls are ignored while an earlier one is pending, as in a double tap. */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const isPending = useRef(false);
  return async (...parameters: Parameters): Promise<void> => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await action(...parameters);
    } finally {
      isPending.current = false;
    }
  };
}

/**
 * Also ignores every call after `action` has resolved true: a screen or sheet
 * still receives taps during its exit animation.
 */
export function useFinalAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<boolean>,
) {
  const hasSucceeded = useRef(false);
  return useExclusiveAction(async (...parameters: Parameters) => {
    hasSucceeded.current ||= await action(...parameters);
  });
}

import { useCallback, useEffect, useRef, useState } from 'react';
import type { SharedImage } from '../../scanning/sharedImage';

/** State whose `image` file exists until the state is replaced or unmounted. */
export function useImageState<State extends { image?: SharedImage | null }>() {
  const [state, setState] = useState<State | null>(null);
  const retainedImage = useRef<State['image']>(null);

  const replaceState = useCallback((nextState: State | null) => {
    nextState?.image?.retain();
    retainedImage.current?.release();
    retainedImage.current = nextState?.image;
    setState(nextState);
  }, []);
  useEffect(() => () => replaceState(null), [replaceState]);

  return [state, replaceState] as const;
}

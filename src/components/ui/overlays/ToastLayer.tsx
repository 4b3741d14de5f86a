import {
  createContext,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { useRequiredContext } from '../../../hooks/shared/contexts';
import { ToastHost } from './ToastHost';

interface LayerState {
  overlayCount: number;
  /** The toast that was visible in the overlay that closed last. */
  inheritedToast?: ToastShowParams;
}

const LayerContext = createContext<Dispatch<SetStateAction<LayerState>> | null>(
  null,
);

/**
 * A native modal covers the root view, so each overlay has its own toast host.
 * The root host is mounted only without one, because the library addresses
 * whichever host rendered last.
 */
export function ToastLayer({ children }: PropsWithChildren) {
  const [{ overlayCount, inheritedToast }, setState] = useState<LayerState>({
    overlayCount: 0,
  });
  useEffect(
    () => inheritedToast && Toast.show(inheritedToast),
    [inheritedToast],
  );
  return (
    <LayerContext value={setState}>
      {children}
      {overlayCount === 0 && <ToastHost />}
    </LayerContext>
  );
}

export function OverlayToastHost() {
  const setState = useRequiredContext(LayerContext, 'LayerContext');
  const visibleToast = useRef<ToastShowParams | undefined>(undefined);
  useEffect(() => {
    setState(state => ({ overlayCount: state.overlayCount + 1 }));
    return () =>
      setState(state => ({
        overlayCount: state.overlayCount - 1,
        inheritedToast: visibleToast.current,
      }));
  }, [setState]);

  function trackToast(toast?: ToastShowParams) {
    visibleToast.current = toast;
  }
  return <ToastHost onShow={trackToast} onHide={trackToast} />;
}

import {
  createContext,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {
  ToastContext,
  useRequiredContext,
  useToastRef,
} from '../../../hooks/shared/contexts';
import { retainNotices, type NoticeToast } from '../../../hooks/shared/notices';
import { ToastHost } from './ToastHost';

const OverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

function RootToastHost() {
  const toastRef = useToastRef();
  useEffect(() => retainNotices(toastRef.current), [toastRef]);
  return <ToastHost />;
}

/**
 * A native modal covers the root view, so each overlay has its own toast host.
 * The root host is mounted only without one, because the library addresses
 * whichever host rendered last.
 */
export function ToastLayer({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);
  const toastRef = useRef<NoticeToast>({ notices: [] });
  return (
    <ToastContext value={toastRef}>
      <OverlayCountContext value={setOverlayCount}>
        {children}
        {overlayCount === 0 && <RootToastHost />}
      </OverlayCountContext>
    </ToastContext>
  );
}

/** A budget warning stays visible. A pending Undo is hidden, with its timeout stopped, until the overlay closes. */
export function OverlayToastHost() {
  const toastRef = useToastRef();
  const setOverlayCount = useRequiredContext(
    OverlayCountContext,
    'OverlayCountContext',
  );
  useEffect(() => {
    const toast = toastRef.current;
    retainNotices(
      { ...toast, position: 'top' },
      notice => notice.warning !== undefined,
    );
    toastRef.current = {
      ...toast,
      notices: toast.notices.filter(notice => notice.onUndo),
    };
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount, toastRef]);
  return <ToastHost />;
}

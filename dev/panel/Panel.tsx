import { useRef, useSyncExternalStore } from 'react';
import { flushSync } from 'react-dom';
import { useStore } from 'zustand';
import { AppIcon } from '../AppIcon';
import type { PreviewDevice } from '../services/createPreviewDevice';
import type { HistoryLoader } from '../useHistoryLoader';
import { CameraImageField } from './CameraImageField';
import { CameraSection } from './CameraSection';
import { ConditionsSection } from './ConditionsSection';
import { DeviceStatus } from './DeviceStatus';
import { HistorySection } from './HistorySection';

/** The breakpoint of the phone frame in page.css. */
const WIDE_WINDOW_QUERY = '(min-width: 900px)';

interface Props {
  device: PreviewDevice;
  historyLoader: HistoryLoader;
}

function subscribeToResize(listener: () => void) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function showInTopLayer(panel: HTMLElement) {
  // An open react-native-web Modal takes back any focus that `document` sees.
  function stopFocusPropagation(event: FocusEvent) {
    if (event.composedPath().includes(panel)) {
      event.stopPropagation();
    }
  }
  panel.showPopover();
  window.addEventListener('focus', stopFocusPropagation, { capture: true });
  return () =>
    window.removeEventListener('focus', stopFocusPropagation, {
      capture: true,
    });
}

export function Panel({ device, historyLoader }: Props) {
  const { store } = device;
  const toggleRef = useRef<HTMLButtonElement>(null);
  const isWide = useSyncExternalStore(
    subscribeToResize,
    () => matchMedia(WIDE_WINDOW_QUERY).matches,
  );
  const narrowLayout = useStore(store, state =>
    state.isPanelOpen ? 'drawer' : 'folded',
  );
  const layout = isWide ? 'docked' : narrowLayout;

  function togglePanel() {
    flushSync(() => store.setState({ isPanelOpen: layout === 'folded' }));
    toggleRef.current?.focus();
  }

  return (
    <aside
      ref={showInTopLayer}
      popover="manual"
      className="panel"
      aria-label="Simulator"
      data-layout={layout}
      onKeyUp={event => {
        if (event.key === 'Escape' && layout === 'drawer') {
          event.stopPropagation();
          togglePanel();
        }
      }}
    >
      {layout === 'folded' ? (
        <>
          <button
            ref={toggleRef}
            type="button"
            className="panel-handle"
            aria-label="Show panel"
            title="Choose what the camera sees, and more"
            onClick={togglePanel}
          />
          <div hidden>
            <CameraImageField device={device} />
            <DeviceStatus store={store} />
          </div>
        </>
      ) : (
        <div className="panel-content">
          <div className="panel-header">
            <AppIcon size={44} />
            <div>
              <h2>Browser preview</h2>
              <p className="hint">This panel stands in for the phone.</p>
            </div>
            {layout === 'drawer' && (
              <button
                ref={toggleRef}
                type="button"
                className="control"
                aria-label="Hide panel"
                onClick={togglePanel}
              >
                Hide
              </button>
            )}
          </div>
          <CameraSection device={device} />
          <HistorySection {...historyLoader} />
          <ConditionsSection store={store} />
          <DeviceStatus store={store} />
        </div>
      )}
    </aside>
  );
}

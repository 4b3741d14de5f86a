import { useStore } from 'zustand';
import type { PreviewStore } from '../previewStore';

const ENGINE_STATUS_LABELS = {
  loading: 'Engines loading…',
  ready: 'Engines ready',
  failed: 'Engines failed. Reload the page.',
};

export function DeviceStatus({ store }: { store: PreviewStore }) {
  const { engineStatus, hapticEffects } = useStore(store);
  return (
    <div className="panel-status">
      <p
        className="hint"
        data-testid="engine-status"
        data-status={engineStatus}
      >
        {ENGINE_STATUS_LABELS[engineStatus]}
      </p>
      <p
        className="hint"
        data-testid="haptic-status"
        data-effects={JSON.stringify(hapticEffects)}
      >
        Last haptic: {hapticEffects.at(-1) ?? '–'}
      </p>
    </div>
  );
}

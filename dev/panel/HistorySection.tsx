import { HISTORY_PRESETS, listOptionIds } from '../previewOptions';
import type { HistoryLoader } from '../useHistoryLoader';

export function HistorySection({
  status,
  message,
  loadHistory,
}: HistoryLoader) {
  return (
    <section>
      <h3>Past shopping</h3>
      <div className="button-grid">
        {listOptionIds(HISTORY_PRESETS).map(id => (
          <button
            key={id}
            type="button"
            className={id === 'oneYear' ? 'control primary' : 'control'}
            disabled={status === 'loading'}
            onClick={() => loadHistory(id)}
          >
            {HISTORY_PRESETS[id].label}
          </button>
        ))}
      </div>
      <p
        className="hint"
        aria-live="polite"
        data-testid="history-status"
        data-status={status}
      >
        {message}
      </p>
    </section>
  );
}

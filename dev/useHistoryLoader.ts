import { useState } from 'react';
import { flushSync } from 'react-dom';
import { HISTORY_PRESETS, type HistoryPresetId } from './previewOptions';
import { insertSampleHistory } from './sampleData/insertSampleHistory';
import type { PreviewDevice } from './services/createPreviewDevice';

interface LoadState {
  /** The app must be unmounted while this is `loading`, to close its database. */
  status: 'idle' | 'loading' | 'ready' | 'failed';
  message: string;
}

export interface HistoryLoader extends LoadState {
  loadHistory(presetId: HistoryPresetId): Promise<void>;
}

export function useHistoryLoader({ services }: PreviewDevice): HistoryLoader {
  const [state, setState] = useState<LoadState>({
    status: 'idle',
    message: 'Fills the app with made-up purchases to explore.',
  });

  async function loadHistory(presetId: HistoryPresetId) {
    flushSync(() => setState({ status: 'loading', message: 'Working…' }));
    try {
      await services.sqlDriver.waitUntilClosed();
      await insertSampleHistory(services, HISTORY_PRESETS[presetId].options);
      setState({ status: 'ready', message: 'The purchases are in the app.' });
    } catch (error) {
      setState({ status: 'failed', message: `Loading failed. ${error}` });
    }
  }

  return { ...state, loadHistory };
}

import { useEffect } from 'react';
import { App } from '../src/App';
import { Notice } from './Notice';
import { Panel } from './panel/Panel';
import type { PreviewDevice } from './services/createPreviewDevice';
import { useHistoryLoader } from './useHistoryLoader';

/** Keeps the engines' download and compilation out of the app's launch. */
const PRELOAD_DELAY_MS = 1000;

export function Preview({ device }: { device: PreviewDevice }) {
  const historyLoader = useHistoryLoader(device);

  useEffect(() => {
    const timer = setTimeout(device.preloadEngines, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return (
    <>
      {historyLoader.status === 'loading' ? (
        <Notice
          title="Filling in past shopping"
          message="TagTally opens again in a moment."
        />
      ) : (
        <main className="app">
          <App services={device.services} />
        </main>
      )}
      <Panel device={device} historyLoader={historyLoader} />
    </>
  );
}

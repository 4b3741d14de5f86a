import { createRoot } from 'react-dom/client';
import iconUrl from '../assets/icon.svg?inline';
import { Notice } from './Notice';
import { Preview } from './Preview';
import { createPreviewDevice } from './services/createPreviewDevice';

/** After a reload the previous page can hold the lock for a moment. */
const SECOND_TAB_NOTICE_DELAY_MS = 500;

// The icon is outside Vite's root, where index.html cannot link to it.
document.querySelector('link[rel=icon]')?.setAttribute('href', iconUrl);

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}
const root = createRoot(container);

const noticeTimer = setTimeout(
  () =>
    root.render(
      <Notice
        title="TagTally is open in another tab"
        message="Carry on there, or close that tab and this one takes over with everything you saved."
      />,
    ),
  SECOND_TAB_NOTICE_DELAY_MS,
);

// SQLite's files admit one page at a time. The lock is held until this one closes.
navigator.locks.request('tagtally-storage', () => {
  clearTimeout(noticeTimer);
  root.render(<Preview device={createPreviewDevice()} />);
  return new Promise(() => undefined);
});

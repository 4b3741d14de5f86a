import { flushSync } from 'react-dom';
import type { Camera, CameraViewProps } from '../../src/services/camera';
import type { SwitchId } from '../previewOptions';
import type { PreviewStore } from '../previewStore';
import { useSampleReceiptFeed } from '../samples/sampleReceiptFeed';
import type { CameraFeed } from './cameraFeed';
import { CameraView } from './CameraView';

export function createCamera(feed: CameraFeed, store: PreviewStore): Camera {
  const hasPermission = () => !store.getState().cameraDenied;

  // The app rechecks the camera when it returns to the foreground, which
  // react-native-web's AppState reports on this event.
  store.subscribe((state, previousState) => {
    if (
      state.cameraDenied !== previousState.cameraDenied ||
      state.cameraSource !== previousState.cameraSource
    ) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  function PreviewCameraView(props: CameraViewProps) {
    return (
      <CameraView {...props} feed={useSampleReceiptFeed(feed)} store={store} />
    );
  }

  return {
    hasPermission,
    requestPermission: async () => hasPermission(),
    async openSystemSettings() {
      flushSync(() => store.setState({ isPanelOpen: true }));
      document.getElementById('cameraDenied' satisfies SwitchId)?.focus();
    },
    View: PreviewCameraView,
  };
}

import { useId, useRef } from 'react';
import { useStore } from 'zustand';
import {
  CAMERA_SOURCE_LABELS,
  CODE_SAMPLE_LABELS,
  TAG_SAMPLE_LABELS,
  type CameraSource,
  type SampleId,
} from '../previewOptions';
import type { PreviewDevice } from '../services/createPreviewDevice';
import { CameraImageField } from './CameraImageField';
import { SegmentedControl } from './SegmentedControl';

/** Labels are attributes, so a text locator for the app's "EAN-13" skips them. */
function renderOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([id, label]) => (
    <option key={id} value={id} label={label} />
  ));
}

export function CameraSection({ device }: { device: PreviewDevice }) {
  const { store, cameraFeed } = device;
  const { cameraSource, sampleId, cameraImage, cameraMessage } =
    useStore(store);
  const selectId = useId();
  const fileInputRef = useRef<HTMLInputElement>(null);

  async function selectSource(source: CameraSource) {
    if (source === 'file' && !cameraImage) {
      fileInputRef.current?.click();
      return;
    }
    store.setState({ cameraSource: source, cameraMessage: null });
    if (source === 'webcam') {
      // Prompts for access, or reports a missing webcam, before a scanner opens.
      (await cameraFeed.openSession(store.getState()))?.close();
    }
  }

  return (
    <section>
      <h3>What the camera sees</h3>
      <SegmentedControl
        label="Picture source"
        optionLabels={CAMERA_SOURCE_LABELS}
        value={cameraSource}
        onChange={selectSource}
      />
      <div className="field">
        <label htmlFor={selectId}>Sample</label>
        <select
          id={selectId}
          className="control"
          value={sampleId}
          onChange={event =>
            store.setState({
              cameraSource: 'sample',
              sampleId: event.target.value as SampleId,
              cameraMessage: null,
            })
          }
        >
          <optgroup label="Price tags">
            {renderOptions(TAG_SAMPLE_LABELS)}
          </optgroup>
          <optgroup label="Codes">{renderOptions(CODE_SAMPLE_LABELS)}</optgroup>
        </select>
      </div>
      <CameraImageField device={device} inputRef={fileInputRef} />
      {cameraMessage && (
        <p className="hint" role="alert">
          {cameraMessage}
        </p>
      )}
    </section>
  );
}

import { useId, type ChangeEvent, type Ref } from 'react';
import { useStore } from 'zustand';
import type { PreviewDevice } from '../services/createPreviewDevice';

interface Props {
  device: PreviewDevice;
  inputRef?: Ref<HTMLInputElement>;
}

export function CameraImageField({ device, inputRef }: Props) {
  const inputId = useId();
  const fileName = useStore(device.store, state => state.cameraImage?.name);

  function handleChange({ target: input }: ChangeEvent<HTMLInputElement>) {
    const file = input.files?.[0];
    if (file) {
      device.cameraFeed.setCameraImage(file);
    }
    // Choosing the same file again must raise another change event.
    input.value = '';
  }

  return (
    <div className="field">
      <label htmlFor={inputId}>Camera image</label>
      <div className="control file-control">
        {fileName ?? 'Choose a file…'}
        <input
          ref={inputRef}
          id={inputId}
          type="file"
          accept="image/*"
          title={fileName ?? ''}
          onChange={handleChange}
        />
      </div>
    </div>
  );
}

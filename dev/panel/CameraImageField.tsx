import { useId, type Ref } from 'react';
import type { CameraFeed } from '../camera/cameraFeed';

interface Props {
  cameraFeed: CameraFeed;
  inputRef?: Ref<HTMLInputElement>;
}

export function CameraImageField({ cameraFeed, inputRef }: Props) {
  const inputId = useId();
  return (
    <div className="field">
      <label htmlFor={inputId}>Camera image</label>
      <input
        ref={inputRef}
        id={inputId}
        className="file-input"
        type="file"
        accept="image/*"
        onChange={event => {
          const file = event.target.files?.[0];
          if (file) {
            cameraFeed.setCameraImage(file);
          }
        }}
      />
    </div>
  );
}

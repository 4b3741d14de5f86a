import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoChange } from '../../data/types';
import type { Item } from '../../modules/trips/types';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import type { PhotoPickResult, PhotoSource } from '../../services/images';
import { useServices } from '../shared/contexts';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useItemPhotoFile } from './usePhotoFile';

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;

/** The editor's unsaved photo. A picked file is deleted when it is replaced or the editor closes. */
export function usePhotoDraft(item: Item | undefined) {
  const { t } = useTranslation();
  const { photoPicker, fileSystem } = useServices();
  const storedFile = useItemPhotoFile(item);
  const [change, setChange] = useState<PhotoChange>({ type: 'keep' });
  const [sources, setSources] = useState<PhotoSource[]>(['camera', 'gallery']);
  const [error, setError] = useState<string>();
  const pickedPath = change.type === 'replace' ? change.sourcePath : null;

  useEffect(
    () => () => {
      if (pickedPath) {
        deleteTemporaryFile(fileSystem, pickedPath);
      }
    },
    [fileSystem, pickedPath],
  );

  const pickPhoto = useExclusiveAction(async (source: PhotoSource) => {
    setError(undefined);
    const result = await photoPicker
      .pickPhoto(source)
      .catch((): PhotoPickResult => ({ status: 'unavailable' }));
    if (result.status === 'picked') {
      setChange({ type: 'replace', sourcePath: result.path });
    } else if (result.status !== 'cancelled') {
      setError(t(`itemEditor.photoErrors.${result.status}.${source}`));
    }
    if (result.status === 'denied' && source === 'gallery') {
      setSources(['camera']);
    }
  });

  const keptFile = change.type === 'keep' ? storedFile : null;
  return {
    change,
    file: pickedPath ? { path: pickedPath, revision: 0 } : keptFile,
    sources,
    error,
    pickPhoto,
    resetPhoto: () => setChange({ type: 'keep' }),
    removePhoto: () => setChange({ type: storedFile ? 'remove' : 'keep' }),
  };
}

import { useQuery } from '@tanstack/react-query';
import type { Item } from '../../modules/trips/types';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime, useServices } from '../shared/contexts';

export interface PhotoFile {
  path: string;
  revision: number;
}

export function useItemPhotoFile(item: Item | undefined): PhotoFile | null {
  const { storage } = useRuntime();
  return item?.photoFileName
    ? {
        path: storage.getPhotoPath(item.photoFileName),
        revision: item.photoRevision,
      }
    : null;
}

export function useImageUri({ path, revision }: PhotoFile) {
  const { fileSystem } = useServices();
  return useQuery({
    queryKey: queryKeys.createImageKey(path, revision),
    queryFn: () => fileSystem.getImageUri(path, revision),
    staleTime: Infinity,
  });
}

import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useAuth } from '../../auth/AuthProvider';
import { useServices } from '../../platform/services';
import { useUnconfirmedImage } from './useImageWrites';

/** Returns the photo or logo of `targetId`: one that waits for its upload, or else the one at `url`. */
export function useImageSource(targetId: string, url: string | null): ImageSource | null {
  const { apiUrl, photoFiles } = useServices();
  const token = useAuth().credentials?.token;
  const unconfirmedImage = useUnconfirmedImage(targetId);

  return useMemo(() => {
    if (unconfirmedImage) {
      const { fileName } = unconfirmedImage;
      return fileName === null ? null : { uri: photoFiles.getUri(fileName) };
    }
    return url === null
      ? null
      : {
          uri: `${apiUrl}${url}`,
          headers: { Authorization: `Bearer ${token}` },
        };
  }, [apiUrl, photoFiles, token, unconfirmedImage, url]);
}

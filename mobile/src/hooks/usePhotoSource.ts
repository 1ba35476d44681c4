import { getMediaUrl, type PhotoSize } from '@prepline/contract';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useRef, useState } from 'react';

import { ignoreError } from '@/lib/taskQueues';

import { useAccessToken } from './useAccessToken';
import { useAppServices } from './useAppServices';
import { useIsOffline } from './useSyncStatus';

export interface PhotoLocation {
  photoId: string;
  /** True while the image is in `PhotoFiles`, for a draft or for the outbox. */
  isLocal: boolean;
}

interface PhotoSourceState {
  source: ImageSource | null;
  hasFailed: boolean;
  handleError(): void;
}

function useLocalSource({ photoId, isLocal }: PhotoLocation): ImageSource | null {
  const { photoFiles } = useAppServices().adapters;
  const [file, setFile] = useState<{ photoId: string; uri: string } | null>(null);

  useEffect(() => {
    // The outbox deletes the file once it is uploaded, and `isLocal` then changes.
    if (isLocal) photoFiles.getUri(photoId).then((uri) => setFile({ photoId, uri }), ignoreError);
  }, [photoFiles, photoId, isLocal]);

  return useMemo(() => (file?.photoId === photoId ? { uri: file.uri } : null), [file, photoId]);
}

/** A failed load is repeated when the access token or the connection changes. */
export function usePhotoSource(location: PhotoLocation, size: PhotoSize): PhotoSourceState {
  const { photoId, isLocal } = location;
  const { apiUrl } = useAppServices().adapters;
  const { accessToken, refreshAccessToken } = useAccessToken();
  const isOffline = useIsOffline();
  const localSource = useLocalSource(location);
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  const hasRefreshedToken = useRef(false);

  // Without a token, the request can still be answered from the disk cache.
  const remoteSource = useMemo(
    () => ({
      uri: `${apiUrl}${getMediaUrl(photoId)}?size=${size}`,
      cacheKey: `${photoId}-${size}`,
      headers: { Authorization: `Bearer ${accessToken ?? ''}` },
    }),
    [apiUrl, photoId, size, accessToken],
  );
  const attempt = [photoId, isLocal, isOffline, accessToken].join();

  function handleError(): void {
    setFailedAttempt(attempt);
    if (isLocal || isOffline || hasRefreshedToken.current) return;

    // An image error has no status code, and the likeliest cause is an expired token.
    hasRefreshedToken.current = true;
    void refreshAccessToken();
  }

  return {
    source: isLocal ? localSource : remoteSource,
    hasFailed: failedAttempt === attempt,
    handleError,
  };
}

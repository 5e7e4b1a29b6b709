import type { SignedMedia } from '@oftentold/contracts';
import type { ImageSource } from 'expo-image';
import { useApi } from '../../infrastructure/api/api-context';

/** The signed URL changes every hour, so the image is cached by its media id. */
export function useImageSource(media: SignedMedia | null): ImageSource | null {
  const { resolveMediaUrl } = useApi();
  return media && { uri: resolveMediaUrl(media.url), cacheKey: media.id };
}

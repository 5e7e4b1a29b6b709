import type { Person } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useApi } from '../../infrastructure/api/api-context';
import { Avatar } from '../../shared/components';

interface PersonAvatarProps {
  person: Pick<Person, 'id' | 'displayName' | 'photo'>;
  size?: number;
}

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  const { resolveMediaUrl } = useApi();
  const { id, displayName, photo } = person;
  // The signed URL changes every hour, so the image is cached by its media id.
  const imageSource = photo && { uri: resolveMediaUrl(photo.url), cacheKey: photo.id };
  return <Avatar id={id} name={displayName} size={size} imageSource={imageSource} />;
}

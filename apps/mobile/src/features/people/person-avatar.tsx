import type { Person } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { Avatar } from '../../shared/components';
import { useImageSource } from '../attachments/use-image-source';

interface PersonAvatarProps {
  person: Pick<Person, 'id' | 'displayName' | 'photo'>;
  size?: number;
}

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  const { id, displayName, photo } = person;
  const imageSource = useImageSource(photo);
  return <Avatar id={id} name={displayName} size={size} imageSource={imageSource} />;
}

import type { ReactElement } from 'react';
import { PersonAvatar } from '../people/person-avatar';
import { usePerson } from '../people/person-queries';

interface TargetAvatarProps {
  personId: string | null;
  size: number;
}

/** Renders nothing for a prompt without a target. */
export function TargetAvatar({ personId, size }: TargetAvatarProps): ReactElement | null {
  const person = usePerson(personId);
  return person ? <PersonAvatar person={person} size={size} /> : null;
}

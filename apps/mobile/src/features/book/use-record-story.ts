import type { Person } from '@oftentold/contracts';
import { useRouter } from 'expo-router';

/** Returns a function that opens the Record tab, with `person` as the teller unless they died. */
export function useRecordStory(person: Person): () => void {
  const router = useRouter();
  const params = person.isDeceased ? {} : { tellerPersonId: person.id };
  return () => router.dismissTo({ pathname: '/record', params });
}

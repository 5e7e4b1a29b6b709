import type { LinkedStory, Person } from '@oftentold/contracts';
import { getPersonName } from '../story-labels';
import { t } from '../story-text';

export function formatLinkReason(link: LinkedStory, personsById: Map<string, Person>): string {
  if (link.isSameMoment) return t('links.sameMoment');
  if (link.reason === 'place' && link.sharedPlaceName !== null) {
    return t('links.alsoInPlace', { name: link.sharedPlaceName });
  }
  if (link.reason === 'person' && link.sharedPersonId !== null) {
    return t('links.alsoWithPerson', { name: getPersonName(personsById.get(link.sharedPersonId)) });
  }
  return t('links.sameYears');
}

interface LinkGroup {
  label: string;
  links: LinkedStory[];
}

/** Groups links under their reason. Groups keep the order of their strongest link. */
export function groupLinks(links: LinkedStory[], personsById: Map<string, Person>): LinkGroup[] {
  const groups = new Map<string, LinkedStory[]>();
  for (const link of links) {
    const label = formatLinkReason(link, personsById);
    groups.set(label, [...(groups.get(label) ?? []), link]);
  }
  return [...groups].map(([label, groupedLinks]) => ({ label, links: groupedLinks }));
}

import type { Person } from '@oftentold/contracts';
import { router } from 'expo-router';
import { showActionMenu } from '../../shared/feedback';
import { treeText } from './tree-text';

interface NewPersonParams {
  displayName?: string;
  relativeId?: string;
  isSelf?: 'true';
}

export function openBook(personId: string): void {
  router.push(`/book/${personId}`);
}

export function openNewPerson(params: NewPersonParams = {}): void {
  router.push({ pathname: '/person/new', params: { ...params } });
}

export function openTreeImport(): void {
  router.push('/import-tree');
}

export function showPersonMenu({ id, displayName }: Person): void {
  showActionMenu({
    title: displayName,
    actions: [
      { label: treeText('node.openBook'), icon: 'book', onPress: () => openBook(id) },
      {
        label: treeText('node.edit'),
        icon: 'edit',
        onPress: () => router.push(`/person/${id}/edit`),
      },
      {
        label: treeText('node.addRelative'),
        icon: 'personAdd',
        onPress: () => openNewPerson({ relativeId: id }),
      },
    ],
  });
}

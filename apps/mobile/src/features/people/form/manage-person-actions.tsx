import type { Person } from '@oftentold/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../../infrastructure/api/api-errors';
import { useFamily } from '../../../infrastructure/session/family-context';
import { useUser } from '../../../infrastructure/session/session-context';
import { ListGroup, ListRow } from '../../../shared/components';
import { showAlert, showConfirmation, showErrorToast, showToast } from '../../../shared/feedback';
import { commonText } from '../../../shared/i18n';
import { useDeletePersonMutation, useUnlinkPersonMutation } from '../person-mutations';
import { formText } from './person-form-text';

interface ManagePersonActionsProps {
  person: Person;
  onDeleted: () => void;
}

export function ManagePersonActions({
  person,
  onDeleted,
}: ManagePersonActionsProps): ReactElement | null {
  const isOwner = useFamily().role === 'owner';
  const { id: userId } = useUser();
  const deleteMutation = useDeletePersonMutation(person.id);
  const unlinkMutation = useUnlinkPersonMutation(person.id);
  const name = person.displayName;
  const isAnotherMember = person.linkedUserId !== null && person.linkedUserId !== userId;

  function showHasStoriesDialog(): Promise<void> {
    return showAlert({
      title: formText('manage.hasStoriesTitle', { name }),
      message: formText('manage.hasStoriesMessage'),
    });
  }

  async function deletePerson(): Promise<void> {
    if (person.storyCount > 0) return showHasStoriesDialog();
    const isConfirmed = await showConfirmation({
      title: formText('manage.deleteTitle', { name }),
      message: formText('manage.deleteMessage'),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess() {
        showToast({ message: formText('manage.deleted', { name }) });
        onDeleted();
      },
      onError: (error) =>
        hasErrorCode(error, 'person_has_stories') ? showHasStoriesDialog() : showErrorToast(error),
    });
  }

  async function unlinkPerson(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: formText('manage.unlinkTitle', { name }),
      message: formText('manage.unlinkMessage'),
      confirmLabel: formText('manage.unlinkConfirm'),
    });
    if (isConfirmed)
      unlinkMutation.mutate(undefined, { onError: (error) => showErrorToast(error) });
  }

  // A merge changes the person, so the form is replaced instead of left behind with stale values.
  function openMerge(): void {
    router.replace(`/person/${person.id}/merge`);
  }

  if (isAnotherMember && !isOwner) return null;
  return (
    <ListGroup title={formText('manage.title')}>
      {isOwner && <ListRow icon="merge" title={formText('manage.merge')} onPress={openMerge} />}
      {isAnotherMember && (
        <ListRow
          icon="link"
          title={formText('manage.unlink')}
          hasChevron={false}
          isDisabled={unlinkMutation.isPending}
          onPress={() => void unlinkPerson()}
        />
      )}
      <ListRow
        icon="delete"
        title={formText('manage.delete')}
        isDestructive
        isDisabled={deleteMutation.isPending}
        onPress={() => void deletePerson()}
      />
    </ListGroup>
  );
}

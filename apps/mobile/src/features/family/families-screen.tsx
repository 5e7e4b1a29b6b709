import type { Family } from '@oftentold/contracts';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import { useFamily } from '../../infrastructure/session/family-context';
import { useSessionActions } from '../../infrastructure/session/session-context';
import { ListGroup, ListRow, OfflineNotice, Screen, StackHeader } from '../../shared/components';
import { showConfirmation } from '../../shared/feedback';
import { showChangeResult } from './family-feedback';
import { useLeaveFamilyMutation, useRenameFamilyMutation } from './family-queries';
import { t } from './family-text';
import { NameSheet } from './name-sheet';

function RenameFamilyRow(): ReactElement {
  const family = useFamily();
  const renameMutation = useRenameFamilyMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <ListRow icon="edit" title={t('familyName.change')} onPress={() => setIsRenaming(true)} />
      {isRenaming && (
        <NameSheet
          field="familyName"
          currentName={family.name}
          renameMutation={renameMutation}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function LeaveFamilyRow(): ReactElement {
  const familyName = useFamily().name;
  const leaveMutation = useLeaveFamilyMutation();

  async function leaveFamily(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('families.leaveTitle', { familyName }),
      message: t('families.leaveMessage'),
      confirmLabel: t('families.leave'),
      isDestructive: true,
    });
    if (isConfirmed)
      await showChangeResult(leaveMutation.mutateAsync(), t('families.left', { familyName }));
  }

  return (
    <ListRow
      isDestructive
      icon="signOut"
      title={t('families.leave')}
      isDisabled={leaveMutation.isPending}
      onPress={() => void leaveFamily()}
    />
  );
}

export function FamiliesScreen(): ReactElement {
  const activeFamily = useFamily();
  const accountQuery = useAccountQuery();
  const { setActiveFamilyId } = useSessionActions();

  function switchFamily({ id, name }: Family): void {
    router.dismissTo('/');
    if (id !== activeFamily.id)
      void showChangeResult(setActiveFamilyId(id), t('families.switched', { familyName: name }));
  }

  return (
    <Screen
      header={<StackHeader eyebrow={t('families.eyebrow')} title={t('families.title')} />}
      onRefresh={accountQuery.refetch}
    >
      <OfflineNotice />
      <ListGroup>
        {accountQuery.data?.families.map((family) => (
          <ListRow
            key={family.id}
            icon="family"
            title={family.name}
            titleVariant="cardTitle"
            subtitle={t(`roles.${family.role}`)}
            isSelected={family.id === activeFamily.id}
            onPress={() => switchFamily(family)}
          />
        ))}
      </ListGroup>
      <ListGroup title={activeFamily.name}>
        {activeFamily.role === 'owner' ? <RenameFamilyRow /> : <LeaveFamilyRow />}
      </ListGroup>
      <ListGroup title={t('families.another')}>
        <ListRow icon="key" title={t('start.join')} onPress={() => router.push('/join')} />
        <ListRow icon="add" title={t('families.create')} onPress={() => router.push('/start')} />
      </ListGroup>
    </Screen>
  );
}

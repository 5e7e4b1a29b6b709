import type { Passkey } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  OfflineNotice,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  Text,
} from '../../shared/components';
import { showConfirmation, showErrorToast, showToast } from '../../shared/feedback';
import { commonText, formatDate } from '../../shared/i18n';
import { t } from './auth-text';
import { useDeletePasskeyMutation, usePasskeysQuery } from './passkey-queries';
import { useCreatePasskey } from './use-create-passkey';

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { id, deviceName, createdAt, lastUsedAt } = passkey;
  const deleteMutation = useDeletePasskeyMutation();

  async function removePasskey(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: commonText('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation
      .mutateAsync(id)
      .then(() => showToast({ message: t('passkeys.removed') }), showErrorToast);
  }

  return (
    <ListRow
      icon="passkey"
      title={deviceName}
      subtitle={t(lastUsedAt ? 'passkeys.lastUsed' : 'passkeys.added', {
        date: formatDate(lastUsedAt ?? createdAt),
      })}
      trailing={
        <IconButton
          icon="delete"
          label={t('passkeys.removeLabel', { deviceName })}
          isBusy={deleteMutation.isPending}
          onPress={() => void removePasskey()}
        />
      }
    />
  );
}

function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactElement {
  const isSupported = useServices().passkeys.isSupported();
  const { createPasskey, isCreating } = useCreatePasskey();
  const explanation = t(isSupported ? 'passkeys.explanation' : 'passkeys.unsupported');
  const createAction = isSupported
    ? { label: t('passkeys.create'), isBusy: isCreating, onPress: createPasskey }
    : undefined;

  if (passkeys.length === 0) {
    return (
      <EmptyState
        icon="passkey"
        title={t('passkeys.emptyTitle')}
        message={explanation}
        action={createAction}
      />
    );
  }
  return (
    <>
      <OfflineNotice />
      <Text color="textSecondary">{explanation}</Text>
      <ListGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListGroup>
      {createAction && <Button variant="secondary" icon="add" {...createAction} />}
    </>
  );
}

function PasskeysSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={48} />
      <Skeleton height={76} />
    </SkeletonGroup>
  );
}

export function PasskeysScreen(): ReactElement {
  const passkeysQuery = usePasskeysQuery();

  return (
    <Screen
      header={<StackHeader eyebrow={t('passkeys.eyebrow')} title={t('passkeys.title')} />}
      onRefresh={passkeysQuery.refetch}
    >
      {passkeysQuery.data ? (
        <PasskeyList passkeys={passkeysQuery.data} />
      ) : (
        <QueryFallback query={passkeysQuery} skeleton={<PasskeysSkeleton />} />
      )}
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Account,
  formatInviteCode,
  inviteCodeSchema,
  type InvitePreview,
  routes,
  userNameSchema,
} from '@oftentold/contracts';
import { fontFamilies, spacing } from '@oftentold/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  FormTextField,
  HeroCard,
  Screen,
  StackHeader,
  Text,
} from '../../shared/components';
import { showToast } from '../../shared/feedback';
import { AccountLoader } from './account-loader';
import { useJoinFamilyMutation } from './family-queries';
import { getFamilyErrorMessage, t } from './family-text';
import { useInvitePreviewQuery } from './invite-queries';
import { UserNameField } from './user-name-field';

const formSchema = routes.redeemInvite.body.extend({ displayName: userNameSchema });

function InvitePreviewCard({ preview }: { preview: InvitePreview }): ReactElement {
  const { ownerName, familyName, personName } = preview;
  return (
    <HeroCard tone="primary" style={styles.preview}>
      <Text variant="secondary">{t('join.invitedBy', { ownerName })}</Text>
      <Text variant="title">{familyName}</Text>
      {personName && <Text variant="secondary">{t('join.invitedAs', { personName })}</Text>}
    </HeroCard>
  );
}

function JoinForm({
  account,
  initialCode,
}: {
  account: Account;
  initialCode: string;
}): ReactElement {
  const joinMutation = useJoinFamilyMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: initialCode, displayName: account.user.displayName },
  });
  const previewQuery = useInvitePreviewQuery(useWatch({ control, name: 'code' }));

  const joinFamily = handleSubmit((values) => {
    // The keyboard's submit key stays enabled while the request is pending.
    if (joinMutation.isPending) return;
    joinMutation.mutate(values, {
      onError: (error) =>
        setError('code', { type: 'server', message: getFamilyErrorMessage(error) }),
      onSuccess(family) {
        showToast({ message: t('join.joined', { familyName: family.name }) });
        router.dismissTo('/');
      },
    });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('join.codeLabel')}
        placeholder={t('join.codePlaceholder')}
        hint={previewQuery.isSuccess ? undefined : t('join.codeHint')}
        errorText={t('join.codeError')}
        error={previewQuery.error ? getFamilyErrorMessage(previewQuery.error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void joinFamily()}
        style={styles.code}
      />
      {previewQuery.isSuccess && <InvitePreviewCard preview={previewQuery.data} />}
      {account.families.length === 0 && <UserNameField control={control} name="displayName" />}
      <Button
        label={t('join.submit')}
        isBusy={joinMutation.isPending}
        onPress={() => void joinFamily()}
      />
    </>
  );
}

export function JoinScreen(): ReactElement {
  const linkedCode = inviteCodeSchema.safeParse(useLocalSearchParams().code).data;
  const initialCode = linkedCode ? formatInviteCode(linkedCode) : '';

  return (
    <Screen
      header={<StackHeader eyebrow={t('join.eyebrow')} title={t('join.title')} />}
      contentStyle={styles.content}
    >
      <AccountLoader>
        {(account) => <JoinForm key={initialCode} account={account} initialCode={initialCode} />}
      </AccountLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
  },
  code: {
    fontFamily: fontFamilies.mono,
    letterSpacing: 3,
  },
  preview: {
    gap: spacing.xs,
  },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { type Account, MAX_NAME_LENGTH, routes, userNameSchema } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import {
  Banner,
  Button,
  FormTextField,
  HeroCard,
  LabelledRule,
  Screen,
  StackHeader,
  TabHeader,
} from '../../shared/components';
import { AccountMenuButton } from '../account/account-menu-button';
import { AccountLoader } from './account-loader';
import { useCreateFamilyMutation } from './family-queries';
import { getFamilyErrorMessage, t } from './family-text';
import { UserNameField } from './user-name-field';

const formSchema = routes.createFamily.body.extend({ displayName: userNameSchema });

function CreateFamilyForm({ account }: { account: Account }): ReactElement {
  const createMutation = useCreateFamilyMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', displayName: account.user.displayName },
  });
  const createFamily = handleSubmit((values) => {
    // The keyboard's submit key stays enabled while the request is pending.
    if (!createMutation.isPending)
      createMutation.mutate(values, { onSuccess: () => router.dismissTo('/') });
  });

  return (
    <>
      <HeroCard style={styles.form}>
        <FormTextField
          control={control}
          name="name"
          label={t('familyName.label')}
          placeholder={t('familyName.placeholder')}
          errorText={t('familyName.error')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void createFamily()}
        />
        {account.families.length === 0 && <UserNameField control={control} name="displayName" />}
        {createMutation.error && (
          <Banner tone="error" message={getFamilyErrorMessage(createMutation.error)} />
        )}
        <Button
          label={t('start.create')}
          isBusy={createMutation.isPending}
          onPress={() => void createFamily()}
        />
      </HeroCard>
      <LabelledRule label={t('start.invited')} style={styles.section} />
      <Button
        variant="secondary"
        icon="key"
        label={t('start.join')}
        onPress={() => router.push('/join')}
      />
    </>
  );
}

export function StartScreen(): ReactElement {
  const hasFamily = Boolean(useAccountQuery().data?.families.length);
  const titles = { eyebrow: t('start.eyebrow'), title: t('start.title') };

  return (
    <Screen
      header={
        hasFamily ? (
          <StackHeader {...titles} />
        ) : (
          <TabHeader {...titles} actions={<AccountMenuButton />} />
        )
      }
    >
      <AccountLoader>{(account) => <CreateFamilyForm account={account} />}</AccountLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: spacing.lg,
  },
  section: {
    marginTop: spacing.sm,
  },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../infrastructure/platform/services-context';
import { useSessionState } from '../../infrastructure/session/session-context';
import { Banner, Button, FormTextField, IconButton, Screen, Text } from '../../shared/components';
import { useIsHeightLimited } from '../../shared/theme';
import { useRequestCodeMutation } from './auth-queries';
import { getPasskeyErrorMessage, getSignInErrorMessage, t } from './auth-text';
import { usePasskeySignInMutation } from './passkey-queries';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { WelcomeBooks } from './welcome-books';

// On a narrower window the headline would wrap and push the buttons off the screen.
const MIN_TITLE_WINDOW_WIDTH = 375;

function SignInForm(): ReactElement {
  const { passkeys } = useServices();
  const requestMutation = useRequestCodeMutation();
  const passkeyMutation = usePasskeySignInMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.requestSignInCode.body),
    defaultValues: { email: '' },
  });

  const requestCode = handleSubmit(({ email }) => {
    // The keyboard's submit key stays enabled, and a second request would invalidate the first code.
    if (requestMutation.isPending) return;
    passkeyMutation.reset();
    requestMutation.mutate(email, {
      onSuccess: () => router.push({ pathname: '/code', params: { email } }),
    });
  });

  function signInWithPasskey(): void {
    requestMutation.reset();
    passkeyMutation.mutate();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('welcome.emailLabel')}
        placeholder={t('welcome.emailPlaceholder')}
        errorText={t('welcome.emailError')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void requestCode()}
      />
      {requestMutation.error && (
        <Banner tone="error" message={getSignInErrorMessage(requestMutation.error)} />
      )}
      {passkeyMutation.error && (
        <Banner tone="error" message={getPasskeyErrorMessage(passkeyMutation.error)} />
      )}
      {passkeyMutation.data === 'cancelled' && (
        <Banner tone="warning" icon="passkey" message={t('welcome.passkeyCancelled')} />
      )}
      <Button
        label={t('welcome.sendCode')}
        isBusy={requestMutation.isPending}
        onPress={() => void requestCode()}
      />
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          icon="passkey"
          label={t('welcome.usePasskey')}
          isBusy={passkeyMutation.isPending}
          onPress={signInWithPasskey}
        />
      )}
    </>
  );
}

export function WelcomeScreen(): ReactElement {
  const { WelcomeFooter } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isInvited = useSessionState((state) => state.pendingHref?.startsWith('/join') ?? false);
  const isNarrow = useWindowDimensions().width < MIN_TITLE_WINDOW_WIDTH;
  const isHeightLimited = useIsHeightLimited();
  const areBooksHidden = isKeyboardVisible || (isInvited && isHeightLimited);

  return (
    <Screen>
      <View style={styles.header}>
        <Text variant="eyebrow">{t('welcome.appName')}</Text>
        <IconButton
          icon="info"
          color="textSecondary"
          label={t('welcome.about')}
          onPress={() => router.push('/about')}
        />
      </View>
      {!areBooksHidden && <WelcomeBooks />}
      <Text role="heading" variant={isNarrow ? 'section' : 'title'} style={styles.headline}>
        {t('welcome.headline')}
        {'\n'}
        <Text isItalic color="primary">
          {t('welcome.subheadline')}
        </Text>
      </Text>
      {isInvited && <Banner icon="mail" message={t('welcome.invited')} />}
      <SignInForm />
      {WelcomeFooter && <WelcomeFooter />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
  headline: {
    marginBottom: spacing.sm,
  },
});

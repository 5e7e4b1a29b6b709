import { emailSchema, signInCodeSchema } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../infrastructure/api/api-errors';
import { Banner, Button, Screen, StackHeader, Text } from '../../shared/components';
import { showToast } from '../../shared/feedback';
import { formatTimer } from '../../shared/i18n';
import { useRequestCodeMutation, useVerifyCodeMutation } from './auth-queries';
import { getSignInErrorMessage, t } from './auth-text';
import { CodeField } from './code-field';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SEC = 30;

function isCodeRejection(error: Error): boolean {
  return hasErrorCode(error, 'code_invalid') || hasErrorCode(error, 'code_expired');
}

interface ResendSectionProps {
  remainingSec: number;
  isBusy: boolean;
  onResend: () => void;
}

function ResendSection({ remainingSec, isBusy, onResend }: ResendSectionProps): ReactElement {
  return (
    <>
      {remainingSec > 0 ? (
        <Text variant="secondary" align="center" style={styles.countdown}>
          {t('code.resendCountdown', { time: formatTimer(remainingSec) })}
        </Text>
      ) : (
        <Button variant="text" label={t('code.resend')} isBusy={isBusy} onPress={onResend} />
      )}
      <Text variant="secondary" align="center">
        {t('code.hint')}
      </Text>
    </>
  );
}

function CodeForm({ email }: { email: string }): ReactElement {
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [requestError, setRequestError] = useState<Error>();
  const verifyMutation = useVerifyCodeMutation(email);
  const resendMutation = useRequestCodeMutation();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  function resetForm(nextCode: string): void {
    setCode(nextCode);
    setCodeError(undefined);
    setRequestError(undefined);
  }

  function handleVerifyError(error: Error): void {
    // After a network failure the code stays, so the same one can be sent again.
    if (!isCodeRejection(error)) return setRequestError(error);
    setCode('');
    setCodeError(getSignInErrorMessage(error));
  }

  function submitCode(submittedCode: string): void {
    resetForm(submittedCode);
    if (!signInCodeSchema.safeParse(submittedCode).success)
      return setCodeError(t('code.incomplete'));
    verifyMutation.mutate(submittedCode, { onError: handleVerifyError });
  }

  function handleCodeChange(nextCode: string): void {
    if (verifyMutation.isPending || nextCode === code) return;
    if (signInCodeSchema.safeParse(nextCode).success) submitCode(nextCode);
    else resetForm(nextCode);
  }

  function resendCode(): void {
    resendMutation.mutate(email, {
      onError: setRequestError,
      onSuccess() {
        resetForm('');
        restartCountdown();
        showToast({ message: t('code.resent') });
      },
    });
  }

  return (
    <Screen header={<StackHeader eyebrow={t('code.eyebrow')} title={t('code.title')} />}>
      <Text color="textSecondary">
        {t('code.instruction')}{' '}
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {email}
        </Text>
      </Text>
      <CodeField value={code} error={codeError} onChangeCode={handleCodeChange} />
      {requestError && <Banner tone="error" message={getSignInErrorMessage(requestError)} />}
      <Button
        label={t('code.submit')}
        isBusy={verifyMutation.isPending}
        onPress={() => submitCode(code)}
      />
      {!hasErrorCode(requestError, 'sign_in_locked') && (
        <ResendSection
          remainingSec={remainingSec}
          isBusy={resendMutation.isPending}
          onResend={resendCode}
        />
      )}
    </Screen>
  );
}

export function CodeScreen(): ReactElement {
  const email = emailSchema.safeParse(useLocalSearchParams().email).data;
  return email ? <CodeForm email={email} /> : <Redirect href="/welcome" />;
}

const styles = StyleSheet.create({
  countdown: {
    paddingVertical: spacing.md + spacing.xs,
  },
});

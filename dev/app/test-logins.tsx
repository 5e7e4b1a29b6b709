import { useApi } from '@oftentold/mobile/src/infrastructure/api/api-context';
import { useSessionActions } from '@oftentold/mobile/src/infrastructure/session/session-context';
import { Chip, LabelledRule } from '@oftentold/mobile/src/shared/components';
import { showErrorToast } from '@oftentold/mobile/src/shared/feedback';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type TestLogin, testLoginRoute, testLoginSchema } from './test-login-route';

const LABELS: Record<TestLogin, string> = {
  owner: 'Owner',
  reader: 'Free reader',
  new: 'New account',
};

export function TestLogins(): ReactElement {
  const { callRoute } = useApi();
  const { signIn } = useSessionActions();

  function signInAs(login: TestLogin): void {
    callRoute(testLoginRoute, { body: { login } }).then(signIn).catch(showErrorToast);
  }

  return (
    <>
      <LabelledRule label="Test logins" />
      <View style={styles.logins}>
        {testLoginSchema.options.map((login) => (
          <Chip key={login} label={LABELS[login]} tone="accent" onPress={() => signInAs(login)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  logins: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});

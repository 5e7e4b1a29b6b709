import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { EmptyState, Screen } from '../../shared/components';
import { t } from './auth-text';
import { useCreatePasskey } from './use-create-passkey';

// A deep link can set the parameter, so only a path inside the app is followed.
const nextHrefSchema = z
  .string()
  .regex(/^\/(?!\/)/)
  .catch('/');

export function PasskeyOfferScreen(): ReactElement {
  const nextHref = nextHrefSchema.parse(useLocalSearchParams().nextHref);
  const openNextScreen = (): void => router.replace(nextHref);
  const { createPasskey, isCreating } = useCreatePasskey(openNextScreen);

  return (
    <Screen>
      <EmptyState
        icon="passkey"
        title={t('passkeys.offerTitle')}
        message={t('passkeys.explanation')}
        action={{ label: t('passkeys.create'), isBusy: isCreating, onPress: createPasskey }}
        secondaryAction={{ label: t('passkeys.skip'), onPress: openNextScreen }}
      />
    </Screen>
  );
}

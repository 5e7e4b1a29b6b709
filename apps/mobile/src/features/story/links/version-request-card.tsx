import type { Person } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button, Card } from '../../../shared/components';
import { showToast } from '../../../shared/feedback';
import { useRequestStoryVersionMutation } from '../../prompts/prompt-queries';
import { showStoryErrorToast } from '../story-mutations';
import { t } from '../story-text';
import { TellerLine } from './teller-line';

interface VersionRequestCardProps {
  storyId: string;
  person: Person;
  style?: StyleProp<ViewStyle>;
}

export function VersionRequestCard({
  storyId,
  person,
  style,
}: VersionRequestCardProps): ReactElement {
  const requestMutation = useRequestStoryVersionMutation();
  const name = person.displayName;

  function requestVersion(): void {
    requestMutation.mutate(
      { storyId, targetPersonId: person.id },
      {
        onSuccess: () => showToast({ message: t('links.askedToast', { name }) }),
        onError: showStoryErrorToast,
      },
    );
  }

  return (
    <Card variant="dashed" style={[styles.card, style]}>
      <TellerLine person={person} details={t('links.notTold')} />
      <Button
        variant="tonal"
        size="compact"
        icon={requestMutation.isSuccess ? 'check' : undefined}
        label={t(requestMutation.isSuccess ? 'links.asked' : 'links.ask')}
        accessibilityLabel={requestMutation.isSuccess ? undefined : t('links.askLabel', { name })}
        isBusy={requestMutation.isPending}
        isDisabled={requestMutation.isSuccess}
        onPress={requestVersion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
  },
});

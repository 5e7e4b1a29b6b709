import type { PersonClaim } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '../../shared/components';
import { showErrorToast } from '../../shared/feedback';
import { useResolveClaimMutation } from '../people/person-mutations';
import { usePerson } from '../people/person-queries';
import { treeText } from './tree-text';

/** Asks the owner to approve a member's claim to be a person who has stories. */
export function ClaimCard({ claim }: { claim: PersonClaim }): ReactElement {
  const personName = usePerson(claim.personId)?.displayName ?? '';
  const { mutate, isPending, variables } = useResolveClaimMutation(claim.personId, claim.userId);

  function resolveClaim(isApproved: boolean): void {
    mutate({ isApproved }, { onError: (error) => showErrorToast(error) });
  }

  return (
    <Card>
      <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
        {treeText('claim.title', { userName: claim.userDisplayName, personName })}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.3}>
        {treeText('claim.message')}
      </Text>
      <View style={styles.actions}>
        <Button
          label={treeText('claim.approve')}
          size="compact"
          isBusy={isPending && variables.isApproved}
          onPress={() => resolveClaim(true)}
        />
        <Button
          label={treeText('claim.reject')}
          size="compact"
          variant="text"
          isBusy={isPending && !variables.isApproved}
          onPress={() => resolveClaim(false)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});

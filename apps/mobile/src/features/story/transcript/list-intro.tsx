import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNotice, PageTitle, Text } from '../../../shared/components';

interface ListIntroProps {
  title: string;
  message: string;
}

/** A heading that scrolls away with its list, which leaves more room above the keyboard. */
export function ListIntro({ title, message }: ListIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <OfflineNotice />
      <PageTitle title={title} />
      <Text variant="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});

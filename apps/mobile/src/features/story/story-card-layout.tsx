import { sizes, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../shared/components';
import { useIsLargeText } from '../../shared/theme';

interface StoryCardLayoutProps {
  title: string;
  details: string;
  /** Read by a screen reader after the title and the details. */
  footerLabel: string | null;
  footer: ReactNode;
  /** A control of its own. It is a sibling of the card, so a screen reader can reach it. */
  action?: ReactNode;
  onPress(): void;
}

export function StoryCardLayout({
  title,
  details,
  footerLabel,
  footer,
  action,
  onPress,
}: StoryCardLayoutProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasAction = Boolean(action);

  return (
    <View>
      <Card
        accessibilityLabel={[title, details, footerLabel].filter(Boolean).join(', ')}
        style={hasAction && isLargeText && styles.cardAboveAction}
        onPress={onPress}
      >
        <View style={[styles.titles, hasAction && !isLargeText && styles.titlesBesideAction]}>
          <Text variant="cardTitle" numberOfLines={4}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {details}
          </Text>
        </View>
        {footerLabel !== null && <View style={styles.footer}>{footer}</View>}
      </Card>
      {hasAction && (
        <View style={[styles.action, isLargeText ? styles.actionBelow : styles.actionBeside]}>
          {action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cardAboveAction: {
    paddingBottom: sizes.target + spacing.lg,
  },
  titles: {
    gap: spacing.xs,
  },
  titlesBesideAction: {
    paddingRight: sizes.target + spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  action: {
    position: 'absolute',
    right: spacing.md,
  },
  actionBeside: {
    top: spacing.lg,
  },
  actionBelow: {
    bottom: spacing.md,
  },
});

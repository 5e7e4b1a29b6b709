import { spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, ListGroup, Text, Touchable } from '../../shared/components';
import { useIsLargeText } from '../../shared/theme';
import type { PromptItem } from './prompt-item';
import { t } from './prompt-text';
import { TargetAvatar } from './target-avatar';

const COLLAPSED_ROW_COUNT = 3;

interface PromptListProps {
  title?: string;
  items: PromptItem[];
  onOpen: (item: PromptItem) => void;
}

/** Shows the first rows only, so that the library below needs little scrolling. */
export function PromptList({ title, items, onOpen }: PromptListProps): ReactElement | null {
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  return (
    <ListGroup title={title}>
      {visibleItems.map((item) => (
        <Touchable
          key={item.id}
          aria-label={`${item.eyebrow}. ${item.text}`}
          onPress={() => onOpen(item)}
          style={styles.row}
        >
          {!isLargeText && <TargetAvatar personId={item.targetPersonId} size={44} />}
          <View style={styles.labels}>
            <Text variant="eyebrow">{item.eyebrow}</Text>
            <Text variant="serifBody">{item.text}</Text>
          </View>
          <Icon name="chevronRight" size={22} color="textSecondary" />
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('showMore', { count: hiddenCount })}
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: {
    flex: 1,
    gap: 2,
  },
});

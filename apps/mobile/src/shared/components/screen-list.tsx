import { spacing } from '@oftentold/tokens';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollDivider } from './scroll-divider';
import { useIsScrolled } from './use-is-scrolled';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** True when a panel below the list already covers the bottom inset. */
  isAboveFooter?: boolean;
  gutter?: number;
}

/** A virtualized list that fills a `Screen` without scrolling or gutter of its own. */
export function ScreenList<Item>({
  isAboveFooter = false,
  gutter = spacing.gutter,
  onScroll,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (isAboveFooter ? 0 : insets.bottom);
  const { isScrolled, onScroll: updateIsScrolled } = useIsScrolled();

  return (
    <View style={styles.container}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
        onScroll={(event) => {
          updateIsScrolled(event);
          onScroll?.(event);
        }}
        {...listProps}
      />
      {isScrolled && <ScrollDivider />}
    </View>
  );
}

export function ListSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
  },
  separator: {
    height: spacing.md,
  },
});

import { spacing } from '@oftentold/tokens';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (isAboveFooter ? 0 : insets.bottom);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
      {...listProps}
    />
  );
}

export function ListSeparator(): ReactElement {
  return <View style={{ height: spacing.md }} />;
}

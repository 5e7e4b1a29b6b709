import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n';
import { IconButton } from './icon-button';
import {
  DismissingBackdrop,
  SheetBackground,
  SheetHandle,
  StaticBackdrop,
} from './sheet-decoration';
import { SheetContainer } from './sheet-provider';
import { Text } from './text';
import { useBackHandler } from './use-back-handler';

const TALL_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** `content` fits the children. `tall` keeps a constant height, for lists that are filtered. */
  size?: 'content' | 'tall';
  /** When false, a swipe or a backdrop tap cannot close the sheet, which protects typed text. */
  isDismissible?: boolean;
  /** Mounted only while the sheet is open, outside the calling screen's React context. */
  children: ReactNode;
}

export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  size = 'content',
  isDismissible = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const topInset = insets.top + spacing.md;

  useBackHandler(onClose);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleDismiss(): void {
    // Unmounting also ends in onDismiss, after the exit animation, when another sheet may be open.
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={size === 'content'}
      maxDynamicContentSize={windowHeight - topInset}
      snapPoints={size === 'tall' ? TALL_SNAP_POINTS : undefined}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={isDismissible ? DismissingBackdrop : StaticBackdrop}
      containerComponent={SheetContainer}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent title={title} onClose={onClose}>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Reads the bottom inset at the `SheetProvider`, because the mini player sets a screen's to 0. */
function SheetContent({
  title,
  onClose,
  children,
}: Pick<SheetProps, 'title' | 'onClose' | 'children'>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.content, { paddingBottom }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={commonText('close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  title: {
    flex: 1,
  },
});

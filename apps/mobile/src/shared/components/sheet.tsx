import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { radius, spacing } from '@oftentold/tokens';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n';
import { createThemedStyles } from '../theme';
import { IconButton } from './icon-button';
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
  const styles = useStyles();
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
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={commonText('close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function DismissingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handleIndicator: {
    width: 40,
    backgroundColor: colors.controlOutline,
  },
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
}));

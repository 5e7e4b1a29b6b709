import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, and hides `children` from TalkBack while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Keeps a screen reader's focus inside a sheet. `accessibilityViewIsModal` works on iOS only. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
  },
});

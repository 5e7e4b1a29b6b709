import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { commonText } from '../i18n';
import { showConfirmation } from './feedback-service';

interface UnsavedChangesGuard {
  /** Disables the guard. Call it before navigating after a successful save. */
  allowNavigation: () => void;
}

export function confirmDiscardChanges(): Promise<boolean> {
  return showConfirmation({
    title: commonText('unsavedChanges.title'),
    message: commonText('unsavedChanges.message'),
    confirmLabel: commonText('unsavedChanges.discard'),
    cancelLabel: commonText('unsavedChanges.continueEditing'),
    isDestructive: true,
  });
}

/** While `isDirty`, asks before the back button, a swipe or Android's back removes the screen. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    if (isNavigationAllowedRef.current || (await confirmDiscardChanges())) {
      navigation.dispatch(action);
    }
  });

  const allowNavigation = useCallback(() => {
    isNavigationAllowedRef.current = true;
  }, []);

  return { allowNavigation };
}

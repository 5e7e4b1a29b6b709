import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeScope } from '../theme';
import { ActionMenu } from './action-menu';
import { Dialog } from './dialog';
import { useFeedbackStore } from './feedback-service';
import { Toast } from './toast';

/** Renders the feedback service's dialogs, menus and toasts above `children`. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { dialogs, actionMenu, toast } = useFeedbackStore();
  const [dialog] = dialogs;

  return (
    <View style={styles.fill}>
      <View aria-hidden={Boolean(dialog ?? actionMenu)} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {actionMenu && !dialog && <ActionMenu {...actionMenu} />}
      {dialog && <Dialog key={dialog.id} dialog={dialog} />}
      {toast && (
        <ThemeScope scheme="dark">
          <Toast key={toast.id} toast={toast} />
        </ThemeScope>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    flex: 1,
  },
});

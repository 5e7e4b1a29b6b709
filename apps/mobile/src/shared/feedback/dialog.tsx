import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '../components';
import { createThemedStyles, getFloatingShadow } from '../theme';
import { type DialogRequest, resolveDialog } from './feedback-service';
import { ModalOverlay } from './modal-overlay';

export function Dialog({ dialog }: { dialog: DialogRequest }): ReactElement {
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = dialog;

  function cancelDialog(): void {
    resolveDialog(dialog, false);
  }

  return (
    <ModalOverlay alignment="center" onDismiss={cancelDialog}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveDialog(dialog, true)}
          />
          {cancelLabel ? (
            <Button label={cancelLabel} variant="text" onPress={cancelDialog} />
          ) : null}
        </View>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    gap: spacing.sm,
    padding: spacing.lg + spacing.xs,
    paddingBottom: spacing.md + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
    ...getFloatingShadow(colors),
  },
  actions: {
    gap: spacing.xs,
    marginTop: spacing.md,
  },
}));

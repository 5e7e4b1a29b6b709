import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ListGroup, ListRow, Text } from '../components';
import { commonText } from '../i18n';
import { createThemedStyles } from '../theme';
import { type ActionMenuOptions, hideActionMenu } from './feedback-service';
import { ModalOverlay } from './modal-overlay';

export function ActionMenu({ title, actions }: ActionMenuOptions): ReactElement {
  const styles = useStyles();
  const visibleActions = actions.filter((action) => action !== false);
  return (
    <ModalOverlay alignment="flex-end" onDismiss={hideActionMenu}>
      <View role="dialog" aria-label={title ?? commonText('more')} style={styles.menu}>
        <ListGroup>
          {title ? (
            <Text role="heading" variant="cardTitle" style={styles.title}>
              {title}
            </Text>
          ) : null}
          {visibleActions.map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              hasChevron={false}
              onPress={() => {
                hideActionMenu();
                onPress();
              }}
            />
          ))}
        </ListGroup>
        <View style={styles.cancelSurface}>
          <Button label={commonText('cancel')} variant="text" onPress={hideActionMenu} />
        </View>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    gap: spacing.sm,
  },
  title: {
    paddingVertical: spacing.md + spacing.xs,
  },
  cancelSurface: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

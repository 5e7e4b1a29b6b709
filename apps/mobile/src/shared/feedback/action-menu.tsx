import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ListGroup, ListRow, Text } from '../components';
import { commonText } from '../i18n';
import { type ActionMenuOptions, hideActionMenu } from './feedback-service';
import { ModalOverlay } from './modal-overlay';

export function ActionMenu({ title, actions }: ActionMenuOptions): ReactElement {
  const visibleActions = actions.filter((action) => action !== false);
  return (
    <ModalOverlay alignment="flex-end" onDismiss={hideActionMenu}>
      <View role="dialog" aria-label={title ?? commonText('more')}>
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
          <Button label={commonText('cancel')} variant="text" onPress={hideActionMenu} />
        </ListGroup>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingVertical: spacing.md + spacing.xs,
  },
});

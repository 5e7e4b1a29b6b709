import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
  secondaryAction,
  style,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {illustration}
      {icon && (
        <View style={styles.iconFrame}>
          <View style={styles.iconDisc}>
            <Icon name={icon} size={30} color="primary" />
          </View>
        </View>
      )}
      <View style={styles.group}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.group}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconFrame: {
    padding: spacing.md,
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderTopLeftRadius: 46,
    borderTopRightRadius: 46,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  iconDisc: {
    padding: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  group: {
    gap: spacing.sm,
    width: '100%',
    maxWidth: 320,
  },
}));

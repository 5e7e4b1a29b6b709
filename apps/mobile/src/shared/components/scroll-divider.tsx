import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';

/** A line on the top edge of its parent, which separates scrolled content from the header. */
export function ScrollDivider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));

import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { t } from './prompt-text';

export function PromptQuote({ quote }: { quote: string | null }): ReactElement | null {
  const styles = useStyles();
  if (quote === null) return null;
  return (
    <View style={styles.quote}>
      <Text variant="quote" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {t('quote', { quote })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
}));

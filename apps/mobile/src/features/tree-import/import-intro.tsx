import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard, ListGroup, ListRow, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { importText } from './import-text';
import { TreeIllustration } from './tree-illustration';

const STEPS = ['export', 'choose', 'check'] as const;

export function ImportHero(): ReactElement {
  return (
    <HeroCard>
      <TreeIllustration />
      <Text variant="cardTitle" align="center">
        {importText('intro.title')}
      </Text>
      <Text variant="secondary" align="center">
        {importText('intro.message')}
      </Text>
    </HeroCard>
  );
}

export function ImportSteps(): ReactElement {
  const styles = useStyles();
  return (
    <ListGroup title={importText('intro.stepsTitle')}>
      {STEPS.map((step, index) => (
        <ListRow
          key={step}
          title={importText(`intro.${step}Title`)}
          subtitle={importText(`intro.${step}Detail`)}
          leading={
            <View style={styles.stepNumber}>
              <Text variant="mono" color="onPrimaryContainer" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.xl + spacing.xs,
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));

import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, type IconName, Text } from '../../shared/components';
import { createThemedStyles, useIsLargeText } from '../../shared/theme';
import { t } from './attachment-text';
import type { AttachmentSource } from './use-attachment-sources';

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: 'library', icon: 'photoLibrary' },
  { source: 'camera', icon: 'camera' },
  { source: 'scanner', icon: 'scan' },
  { source: 'file', icon: 'folder' },
];

export function AttachmentSourceGrid({
  onSelect,
}: {
  onSelect: (source: AttachmentSource) => void;
}): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.grid}>
      {SOURCES.map(({ source, icon }) => (
        <Card
          key={source}
          accessibilityLabel={t(`source.${source}`)}
          onPress={() => onSelect(source)}
          style={isLargeText ? styles.row : styles.tile}
        >
          <View style={styles.iconDisc}>
            <Icon name={icon} size={26} color="primary" />
          </View>
          <Text variant="label" align={isLargeText ? 'left' : 'center'} style={styles.label}>
            {t(`source.${source}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  row: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  iconDisc: {
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  label: {
    flexShrink: 1,
  },
}));

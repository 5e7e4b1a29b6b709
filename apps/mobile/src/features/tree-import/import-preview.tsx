import type { GedcomSummary } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Banner,
  HeroCard,
  LabelledRule,
  ListRow,
  ScreenList,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../shared/components';
import { formatNumber } from '../../shared/i18n';
import { createThemedStyles } from '../../shared/theme';
import { importText } from './import-text';

const AVATAR_SIZE = 40;
const SKELETON_NAME_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

interface ImportPreviewProps {
  fileName: string;
  summary: GedcomSummary;
  /** Shown in the card that describes the file. */
  fileAction: ReactElement;
}

export function hasChanges({ newPersonCount, newRelationCount }: GedcomSummary): boolean {
  return newPersonCount + newRelationCount > 0;
}

function CountRow({ label, count }: { label: string; count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" style={styles.countLabel}>
        {label}
      </Text>
      <Text variant="label">{formatNumber(count)}</Text>
    </View>
  );
}

function PreviewSummary({ fileName, summary, fileAction }: ImportPreviewProps): ReactElement {
  const styles = useStyles();
  const { personCount, newPersonCount, newRelationCount, skippedRelationCount } = summary;
  return (
    <View style={styles.summary}>
      <HeroCard>
        <View>
          <Text variant="mono" color="primary" numberOfLines={2}>
            {fileName}
          </Text>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {importText('preview.personCount', { count: personCount })}
          </Text>
        </View>
        <View style={styles.counts}>
          <CountRow label={importText('preview.newPersons')} count={newPersonCount} />
          <CountRow
            label={importText('preview.existingPersons')}
            count={personCount - newPersonCount}
          />
          <CountRow label={importText('preview.newRelations')} count={newRelationCount} />
        </View>
        {fileAction}
      </HeroCard>
      {!hasChanges(summary) && <Banner icon="check" message={importText('preview.nothingNew')} />}
      {skippedRelationCount > 0 && (
        <Banner
          tone="warning"
          message={importText('preview.skippedRelations', { count: skippedRelationCount })}
        />
      )}
      <LabelledRule label={importText('preview.names')} style={styles.namesRule} />
    </View>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <ScreenList
      isAboveFooter={hasChanges(props.summary)}
      data={props.summary.displayNames}
      ListHeaderComponent={<PreviewSummary {...props} />}
      renderItem={({ item: name }) => (
        <ListRow
          title={name}
          titleVariant="serifBody"
          leading={<Avatar id={name} name={name} size={AVATAR_SIZE} />}
          style={styles.nameRow}
        />
      )}
    />
  );
}

export function ImportPreviewSkeleton({ fileName }: { fileName: string }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <HeroCard>
        <Text variant="cardTitle">{importText('reading', { fileName })}</Text>
        <Skeleton width="80%" />
        <Skeleton width="55%" />
      </HeroCard>
      <SkeletonGroup style={styles.namesRule}>
        {SKELETON_NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
            <Skeleton width={width} />
          </View>
        ))}
      </SkeletonGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  counts: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  countLabel: {
    flex: 1,
  },
  namesRule: {
    marginTop: spacing.sm,
  },
  nameRow: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));

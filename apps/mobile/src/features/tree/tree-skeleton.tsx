import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../shared/components';
import { PARTNER_GAP } from './layout/geometry';
import { NODE_SHAPE } from './tree-node';

export function TreeSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.skeletonRow}>
        <Skeleton style={NODE_SHAPE} />
        <Skeleton style={NODE_SHAPE} />
      </View>
      <Skeleton style={NODE_SHAPE} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    overflow: 'hidden',
  },
  skeletonRow: {
    flexDirection: 'row',
    gap: PARTNER_GAP,
  },
});

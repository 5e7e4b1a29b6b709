import type { Tree } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Chip } from '../../shared/components';
import { useFontScale } from '../../shared/theme';
import { getPersonsById } from '../people/person-queries';
import { frameRectangle, getFitScale, getOpeningScale } from './camera';
import { EdgeFade } from './edge-fade';
import { FLOATING_BAR_INSET } from './floating-bar';
import { listConnectorShapes } from './layout/connector-shapes';
import { layOutTree, selectIntersecting } from './layout/tree-layout';
import { TreeConnector } from './tree-connector';
import { openBook } from './tree-navigation';
import { TreeNode } from './tree-node';
import { treeText } from './tree-text';
import { useCamera } from './use-camera';
import { ZoomControls } from './zoom-controls';

/** The height of the header and the tab bar, used until the first measurement. */
const ESTIMATED_CHROME_HEIGHT = 260;

interface TreeGraphProps {
  tree: Tree;
  selfPersonId: string | null;
  focusPersonId: string | null;
  onFocus: (personId: string) => void;
  onShowList: () => void;
}

export function TreeGraph({
  tree,
  selfPersonId,
  focusPersonId,
  onFocus,
  onShowList,
}: TreeGraphProps): ReactElement {
  const fontScale = useFontScale();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState({
    width: windowSize.width,
    height: windowSize.height - ESTIMATED_CHROME_HEIGHT,
  });
  const layout = useMemo(() => layOutTree(tree, focusPersonId), [tree, focusPersonId]);
  const connectorShapes = useMemo(() => listConnectorShapes(layout.connectors), [layout]);
  const personsById = getPersonsById(tree.persons);
  const focusPerson = focusPersonId === null ? undefined : personsById.get(focusPersonId);

  const focusArea = layout.nodes.find(({ personId }) => personId === focusPersonId) ??
    layout.nodes[0] ?? { ...layout, x: 0, y: 0 };
  const openingCamera = frameRectangle(
    focusArea,
    layout,
    viewport,
    getOpeningScale(layout, viewport, fontScale),
  );
  const camera = useCamera(openingCamera, layout, viewport);
  const { moveCamera, isEndOfPan, mountedArea } = camera;

  // A refetch that moves no node leaves these values equal, so the user's own position is kept.
  const { x, y, scale } = openingCamera;
  useEffect(() => moveCamera({ x, y, scale }), [moveCamera, x, y, scale, focusPersonId]);

  const openPerson = useCallback(
    (personId: string) => {
      if (!isEndOfPan()) openBook(personId);
    },
    [isEndOfPan],
  );

  function fitTree(): void {
    moveCamera(
      frameRectangle(focusArea, layout, viewport, Math.min(scale, getFitScale(layout, viewport))),
    );
  }

  function measureViewport({ nativeEvent: { layout: size } }: LayoutChangeEvent): void {
    const height = size.height - FLOATING_BAR_INSET;
    // A screen that is covered by another can report an empty size.
    if (size.width > 0 && height > 0) setViewport({ width: size.width, height });
  }

  return (
    <View style={styles.container} onLayout={measureViewport}>
      <GestureDetector gesture={camera.gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View
            style={[
              styles.content,
              { width: layout.width, height: layout.height },
              camera.contentStyle,
            ]}
          >
            {selectIntersecting(connectorShapes, mountedArea).map((shape) => (
              <TreeConnector key={shape.key} shape={shape} />
            ))}
            {selectIntersecting(layout.nodes, mountedArea).map((node) => {
              const person = personsById.get(node.personId);
              return (
                person && (
                  <TreeNode
                    key={person.id}
                    person={person}
                    x={node.x}
                    y={node.y}
                    isSelf={person.id === selfPersonId}
                    isFocused={person.id === focusPersonId}
                    hiddenRelativeCount={layout.hiddenRelativeCounts.get(person.id) ?? 0}
                    onOpen={openPerson}
                    onFocus={onFocus}
                  />
                )
              );
            })}
          </Animated.View>
        </View>
      </GestureDetector>
      <EdgeFade />
      {layout.nodes.length < tree.persons.length && focusPerson && (
        <Chip
          icon="search"
          label={treeText('neighborhood', { name: focusPerson.displayName })}
          onPress={onShowList}
          style={styles.neighborhood}
        />
      )}
      <ZoomControls
        scalePercent={camera.scalePercent}
        onZoom={camera.zoomBy}
        onFit={fitTree}
        onShowList={onShowList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
  },
  viewport: {
    flex: 1,
    overflow: 'hidden',
  },
  content: {
    position: 'absolute',
    top: 0,
    left: 0,
  },
  neighborhood: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    maxWidth: '90%',
  },
});

import type { Position } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { MapViewHandle } from '../../infrastructure/platform/atlas-services';
import type { MapCommand, MapEvent, MapPin } from '../../infrastructure/platform/map-messages';
import { useServices } from '../../infrastructure/platform/services-context';
import { Banner, IconButton, Text } from '../../shared/components';
import { commonText } from '../../shared/i18n';
import { createThemedStyles, getFloatingShadow, useTheme } from '../../shared/theme';
import { t } from './atlas-text';
import { getMapColors } from './map-colors';

interface AtlasMapProps {
  pins: MapPin[];
  /** The map fits these positions when it opens and whenever they change. */
  fittedPositions: Position[];
  onSelect?: (placeIds: string[]) => void;
  onMove?: (center: Position) => void;
  style: StyleProp<ViewStyle>;
  /** Drawn over the map. */
  children?: ReactNode;
}

export function AtlasMap({
  pins,
  fittedPositions,
  onSelect,
  onMove,
  style,
  children,
}: AtlasMapProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { MapView } = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  // The system can end the web view's process. The reloaded page then needs every command again.
  const [loadCount, setLoadCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const fitMessage = encodeCommand({ type: 'fit', positions: fittedPositions });
  const renderMessage = encodeCommand({ type: 'render', pins, colors: getMapColors(colors) });

  useEffect(() => {
    if (loadCount > 0) mapRef.current?.postMessage(fitMessage);
  }, [loadCount, fitMessage]);

  useEffect(() => {
    if (loadCount > 0) mapRef.current?.postMessage(renderMessage);
  }, [loadCount, renderMessage]);

  function handleMessage(data: string): void {
    const event: MapEvent = JSON.parse(data);
    if (event.type === 'ready') setLoadCount((count) => count + 1);
    if (event.type === 'select') onSelect?.(event.placeIds);
    if (event.type === 'move') onMove?.(event.center);
  }

  function zoomMap(delta: number): void {
    mapRef.current?.postMessage(encodeCommand({ type: 'zoom', delta }));
  }

  if (hasFailed) {
    return (
      <Banner
        tone="error"
        message={t('map.failed')}
        action={{ label: commonText('retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={[styles.container, style]}>
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          label={t('map.label')}
          onMessage={handleMessage}
          onError={() => setHasFailed(true)}
        />
        {children}
        <View style={styles.controls}>
          <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => zoomMap(-1)} />
          <IconButton icon="add" label={t('map.zoomIn')} onPress={() => zoomMap(1)} />
          {pins.length > 0 && (
            <IconButton
              icon="fit"
              label={t('map.fit')}
              onPress={() => mapRef.current?.postMessage(fitMessage)}
            />
          )}
        </View>
      </View>
      <Text variant="caption" align="right" maxFontSizeMultiplier={1.2}>
        {t('map.credit')}
      </Text>
    </View>
  );
}

function encodeCommand(command: MapCommand): string {
  return JSON.stringify(command);
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    gap: spacing.xs,
  },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.primaryContainerBorder,
    borderRadius: radius.card,
    backgroundColor: colors.mapWater,
  },
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.primaryContainerBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...getFloatingShadow(colors),
  },
}));

import { radius, spacing } from '@oftentold/tokens';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';

interface AttachmentPreviewProps {
  imageSource: ImageSource | null;
  /** Shown without an image, and while the image loads. */
  icon: IconName;
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function AttachmentPreview({
  imageSource,
  icon,
  label,
  style,
}: AttachmentPreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={icon} size={32} color={icon === 'error' ? 'error' : 'primary'} />
      {label && (
        <Text variant="mono" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
      {imageSource && <Image source={imageSource} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.control - spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));

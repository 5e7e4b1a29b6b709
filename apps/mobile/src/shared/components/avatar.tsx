import { avatarTextColor, getAvatarColor, radius } from '@oftentold/tokens';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Monogram } from './monogram';

interface AvatarProps {
  /** Selects the fill color. */
  id: string;
  name: string;
  size?: number;
  /** The monogram stays visible until the image has loaded, and when loading fails. */
  imageSource?: ImageSource | null;
}

export function Avatar({ id, name, size = 48, imageSource }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(id) }]}
    >
      <Monogram name={name} size={Math.round(size * 0.4) * 2} color={avatarTextColor} />
      {imageSource && (
        <Image
          source={imageSource}
          recyclingKey={id}
          cachePolicy="memory-disk"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});

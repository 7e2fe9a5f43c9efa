import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { BodyPhoto } from '../../hooks/bodyDiary/useBodyPhotos';
import { Icon } from '../ui/Icon';

interface BodyPhotoImageProps extends ViewProps {
  photo: BodyPhoto;
  contentFit?: 'cover' | 'contain';
}

export function BodyPhotoImage({
  photo,
  contentFit = 'cover',
  style,
  ...props
}: BodyPhotoImageProps): ReactNode {
  const { colors } = useTheme();
  const { mediaStore } = useServices();
  const { data: uri, isPending } = useQuery({
    queryKey: ['bodyPhoto', photo.id],
    queryFn: () => mediaStore.get(photo.id),
    gcTime: 0,
  });

  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }, style]} {...props}>
      {/* The default cache policy would leave a copy of the photo on disk. */}
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="none"
          recyclingKey={photo.id}
          contentFit={contentFit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!uri && !isPending && <Icon name="image-outline" size={28} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button, overflow: 'hidden' },
});

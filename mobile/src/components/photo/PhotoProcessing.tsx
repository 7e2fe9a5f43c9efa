import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { PhotoScreen } from './PhotoScreen';
import type { PhotoKind } from '../../hooks/photo/usePhotoRecognition';
import type { Photo } from '../../services/photoPicker/photoPicker';
import { SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const SWEEP_DURATION_MS = 1300;
const BEAM_HEIGHT = 120;
// The beam lies on the photo, so it is the same in every theme.
const BEAM_COLORS = ['#FFFFFF00', '#FFFFFF99', '#FFFFFF00'] as const;

interface PhotoProcessingProps {
  kind: PhotoKind;
  photo: Photo;
  onRetake: () => void;
}

export function PhotoProcessing({ kind, photo, onRetake }: PhotoProcessingProps): ReactNode {
  const { t } = useTranslation('photo');
  return (
    <PhotoScreen photo={photo} onRetake={onRetake} overlay={<ScanBeam />}>
      <Column aria-live="polite">
        <Text role="heading" variant="heading">
          {t(`kinds.${kind}.processing`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('privacy')}
        </Text>
      </Column>
      <SkeletonList rowCount={3} />
    </PhotoScreen>
  );
}

function ScanBeam(): ReactNode {
  const [height, setHeight] = useState(0);
  const position = useSharedValue(0.15);
  useEffect(
    () => position.set(withRepeat(withTiming(0.85, { duration: SWEEP_DURATION_MS }), -1, true)),
    [position],
  );
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * height - BEAM_HEIGHT / 2 }],
  }));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Animated.View style={sweepStyle}>
        <LinearGradient colors={BEAM_COLORS} style={styles.beam} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  beam: { height: BEAM_HEIGHT },
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RetakeButton } from './RetakeButton';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { getPhotoUri, type Photo } from '../../services/photoPicker/photoPicker';
import { DiscardGuard } from '../ui/DiscardGuard';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

const PHOTO_HEIGHT_SHARE = 0.4;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface PhotoScreenProps {
  photo: Photo;
  onRetake: () => void;
  /** Fills the photo's frame, whose last `radius.sheet` points lie under the sheet. */
  overlay?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Asks before leaving or retaking. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** A photo at the top of the screen, under a rounded sheet that scrolls up over it. */
export function PhotoScreen({
  photo,
  onRetake,
  overlay,
  footer,
  hasChanges = false,
  children,
}: PhotoScreenProps): ReactNode {
  const { t } = useTranslation(['photo', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const photoHeight = Math.round(useSafeAreaFrame().height * PHOTO_HEIGHT_SHARE);
  const [footerHeight, setFooterHeight] = useState(0);
  const background = { backgroundColor: colors.background };

  return (
    <Column grow style={[background, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.top, { height: photoHeight + radius.sheet }]}>
        <Image
          source={{ uri: getPhotoUri(photo) }}
          accessibilityLabel={t('yourPhoto')}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.scrim, 'transparent']}
          style={[styles.top, { height: insets.top + HEADER_HEIGHT }]}
        />
        {overlay}
      </View>
      <Row justify="space-between" style={styles.header}>
        <IconButton icon="chevron-back" label={t('common:back')} onPress={() => navigation.goBack()} />
        <RetakeButton hasChanges={hasChanges} onRetake={onRetake} />
      </Row>
      <Column grow style={[styles.roundedTop, styles.viewport]}>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + sizes.control + spacing.lg}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, { paddingTop: photoHeight - insets.top - HEADER_HEIGHT }]}
        >
          <View style={[styles.roundedTop, styles.sheet, background]}>{children}</View>
        </KeyboardAwareScrollView>
      </Column>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <View style={[styles.footer, background, { paddingBottom: insets.bottom + spacing.sm }]}>
          {footer}
        </View>
      </KeyboardStickyView>
      <DiscardGuard hasChanges={hasChanges} />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  header: { height: HEADER_HEIGHT, paddingHorizontal: spacing.lg },
  roundedTop: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  viewport: { overflow: 'hidden' },
  content: { flexGrow: 1 },
  sheet: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

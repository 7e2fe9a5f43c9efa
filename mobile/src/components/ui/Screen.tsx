import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollEdgeFade } from './ScrollEdgeFade';
import { sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface ScreenProps {
  /** Stays at the top: a `ScreenHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns the padding that keeps the end of scrolling content clear of the tab bar and the home bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return insets.bottom + spacing.lg + (isInTab ? sizes.tabBar + spacing.md : 0);
}

/** A scrolling screen with gutters, safe areas and keyboard handling. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <View style={styles.fill}>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : bottomPadding }]}
        >
          {children}
        </KeyboardAwareScrollView>
        <ScrollEdgeFade edge="top" />
        {footer ? <ScrollEdgeFade edge="bottom" /> : null}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

/** A screen whose content scrolls by itself, such as a FlashList. It shrinks above the keyboard. */
export function ListScreen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      {header}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {children}
    </View>
  );
}

function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

import { useNavigationState } from '@react-navigation/native';
import { BlurTargetView, BlurView } from 'expo-blur';
import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const blurTargetsByRouteKey = new Map<string, RefObject<View | null>>();

/** Wraps each screen of the root stack, because Android blurs only a view that is named as a target. */
export function ScreenBlurTarget({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const targetRef = useRef<View>(null);
  useEffect(() => {
    blurTargetsByRouteKey.set(routeKey, targetRef);
    return () => void blurTargetsByRouteKey.delete(routeKey);
  }, [routeKey]);

  return (
    <BlurTargetView ref={targetRef} style={styles.target}>
      {children}
    </BlurTargetView>
  );
}

/** Blurs the screen under a transparent modal. */
export function ScreenBlur(): ReactNode {
  const { isDark } = useTheme();
  const coveredRouteKey = useNavigationState(({ routes }) => routes.at(-2)?.key ?? '');
  return (
    <BlurView
      blurTarget={blurTargetsByRouteKey.get(coveredRouteKey)}
      blurMethod="dimezisBlurViewSdk31Plus"
      tint="dark"
      intensity={isDark ? 60 : 40}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
});

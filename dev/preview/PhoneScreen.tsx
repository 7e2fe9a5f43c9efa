import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_INSETS = { top: 50, right: 0, bottom: 28, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_HEIGHT = 700;

interface PhoneScreenProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** Gives its children a phone's size and safe areas, and draws what takes those areas up. */
export function PhoneScreen({ width, height, children }: PhoneScreenProps): ReactNode {
  const isNotched = height >= MIN_NOTCHED_HEIGHT;
  return (
    <View id="phone-screen" style={[styles.screen, { width, height }]}>
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={isNotched ? NOTCHED_INSETS : SMALL_PHONE_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {isNotched && <View style={[styles.overlay, styles.cameraCutout]} />}
      {isNotched && <View style={[styles.overlay, styles.homeBar]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: '#F9F7F5' },
  overlay: { position: 'absolute', alignSelf: 'center', borderRadius: 999, pointerEvents: 'none' },
  cameraCutout: { top: 11, width: 112, height: 31, backgroundColor: '#0B0B0C' },
  homeBar: { bottom: 8, width: 134, height: 5, backgroundColor: '#77736C' },
});

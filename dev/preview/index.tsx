import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhoneScreen } from './PhoneScreen';
import { PreviewPanel } from './PreviewPanel';
import { createPreviewServices } from './previewServices';
import { DevApp } from '../DevApp';
import { createDevControls } from '../devControls';
import { connectSampleDevices } from '../sampleData/connectSampleDevices';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_DESKTOP_WIDTH = 780;
const DESKTOP_MARGIN = 36;

const controls = createDevControls(createPreviewServices(), connectSampleDevices);
window.dayring = controls;
if (!window.isDayringStartDeferred) void controls.startApp();

/** A phone-sized window shows only the app. A desktop one frames it, with the dev panel beside it. */
function PreviewRoot(): ReactNode {
  const { width, height } = useWindowDimensions();
  const isDesktop = width >= MIN_DESKTOP_WIDTH;
  const phoneSize = isDesktop
    ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, height - DESKTOP_MARGIN) }
    : { width, height };

  return (
    <View style={styles.page}>
      <View style={isDesktop && styles.bezel}>
        <PhoneScreen {...phoneSize}>
          <DevApp controls={controls} />
        </PhoneScreen>
      </View>
      {isDesktop && (
        <View style={[styles.panel, { height: phoneSize.height }]}>
          <PreviewPanel controls={controls} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    backgroundColor: '#D9D4CC',
  },
  bezel: { overflow: 'hidden', borderWidth: 8, borderRadius: 54, borderColor: '#171513' },
  panel: { width: 330 },
});

registerRootComponent(PreviewRoot);

import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPhoneServices } from './phoneServices';
import { DevApp } from '../DevApp';
import { createDevControls } from '../devControls';
import { DevPanel } from '../panel/DevPanel';

const controls = createDevControls(createPhoneServices());
void controls.startApp();

/** The dev panel opens from the development build's own menu. */
function PhoneRoot(): ReactNode {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Dayring dev panel', shouldCollapse: true, callback: () => setIsPanelOpen(true) },
    ]);
  }, []);

  return (
    <SafeAreaProvider>
      <DevApp controls={controls} />
      <Modal
        transparent
        visible={isPanelOpen}
        animationType="slide"
        onRequestClose={() => setIsPanelOpen(false)}
      >
        <Pressable
          aria-label="Close the dev panel"
          onPress={() => setIsPanelOpen(false)}
          style={styles.backdrop}
        />
        <View style={styles.panel}>
          <DevPanel controls={controls} />
        </View>
      </Modal>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  panel: { flex: 2 },
});

registerRootComponent(PhoneRoot);

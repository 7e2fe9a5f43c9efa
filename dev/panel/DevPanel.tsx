import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountSection } from './AccountSection';
import { ArenaSection } from './ArenaSection';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { DiarySection } from './DiarySection';
import type { DevControls } from '../devControls';

/** The controls of both dev entries. `children` are the sections that only one of them has. */
export function DevPanel({ controls, children }: { controls: DevControls; children?: ReactNode }): ReactNode {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <DiarySection controls={controls} />
      <AccountSection controls={controls} />
      <ClockSection clock={controls.services.clock} />
      <DeviceSection controls={controls} />
      <BillingSection billing={controls.services.billing} />
      <ArenaSection controls={controls} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 20, backgroundColor: '#2D2A26' },
  content: { gap: 20, padding: 20 },
});

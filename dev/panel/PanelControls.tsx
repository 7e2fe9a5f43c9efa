import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  /** Highlights a toggle that is on. */
  isActive?: boolean;
  onPress: () => unknown;
}

export function PanelButton({ label, isActive, onPress }: PanelButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, (isActive || pressed) && styles.activeButton]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

/** A line of text that takes the section's full width. */
export function PanelNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text selectable style={[styles.text, styles.note]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: {
    color: '#A9A49B',
    fontSize: 11,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 10, backgroundColor: '#403C36' },
  activeButton: { backgroundColor: '#C94444' },
  text: { color: '#FFFFF0', fontSize: 13 },
  note: { width: '100%' },
});

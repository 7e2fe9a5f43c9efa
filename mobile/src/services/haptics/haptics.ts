export type HapticEffect = 'press' | 'selection' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

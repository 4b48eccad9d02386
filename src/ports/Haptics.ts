export type HapticEffect = 'impact' | 'selection' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}

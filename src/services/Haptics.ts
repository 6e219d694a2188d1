export type HapticKind = 'selection' | 'confirmation';

export interface Haptics {
  play(kind: HapticKind): void;
}

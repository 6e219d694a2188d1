import { StyleSheet } from 'react-native';

import { SPACING } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  spacedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stack: { gap: SPACING.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  /** Covers its parent and lets touches through. */
  decoration: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/design/theme';
import { SPACING } from '@/design/tokens';

export const EDGE_FADE_HEIGHT = SPACING.md;

/** Sits just outside its parent's `edge`, and fades scrolling content into the background. */
export function EdgeFade({ edge }: { readonly edge: 'top' | 'bottom' }) {
  const { background } = useTheme().colors;
  const gradientId = useId();
  return (
    <View style={[styles.fade, { [edge]: -EDGE_FADE_HEIGHT }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={edge === 'top' ? 0 : 1} />
            <Stop offset={1} stopColor={background} stopOpacity={edge === 'top' ? 1 : 0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: EDGE_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});

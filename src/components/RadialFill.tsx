import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { layout } from '@/design/layout';

export interface RadialLayer {
  /** Fractions of the parent's width and height. */
  readonly center: readonly [x: number, y: number];
  readonly radius: readonly [x: number, y: number];
  readonly color: string;
  readonly stops: readonly (readonly [offset: number, opacity: number])[];
}

export const FADE_OUT_STOPS = [
  [0, 1],
  [0.5, 0.45],
  [1, 0],
] as const;

/** Covers its parent with static radial gradients, each of one colour with varying opacity. */
export function RadialFill({ layers }: { readonly layers: readonly RadialLayer[] }) {
  const id = useId();
  return (
    <View style={layout.decoration}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {layers.map(({ center, radius, color, stops }, index) => (
            <RadialGradient
              key={index}
              id={`${id}${index}`}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              r={100}
              gradientTransform={`translate(${center[0] * 100} ${center[1] * 100}) scale(${radius.join(' ')})`}
            >
              {stops.map(([offset, opacity]) => (
                <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
              ))}
            </RadialGradient>
          ))}
        </Defs>
        {layers.map((_, index) => (
          <Rect key={index} width={100} height={100} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

import { useTheme } from '@/design/theme';

import { FADE_OUT_STOPS as stops, RadialFill } from './RadialFill';

export function AmbientBackground() {
  const { glowPrimary, glowSecondary } = useTheme().colors;
  return (
    <RadialFill
      layers={[
        { center: [0.92, 0.06], radius: [0.85, 0.4], color: glowPrimary, stops },
        { center: [0, 0.54], radius: [0.65, 0.32], color: glowSecondary, stops },
        { center: [0.8, 1], radius: [0.8, 0.32], color: glowPrimary, stops },
      ]}
    />
  );
}

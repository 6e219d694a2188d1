import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { StepSlider } from '@/components/StepSlider';
import { SESSION_DETAIL_TEXT } from '@/constants/sessionDetailText';
import { layout } from '@/design/layout';
import { MINIMUM_VISIBLE_MS, transformRange } from '@/sessions/chartData';
import { formatOffset } from '@/utils/format';
import { clamp, type Interval } from '@/utils/math';

const ZOOM_FACTOR = 3;
const POSITION_STEPS = Array.from({ length: 101 }, (_, index) => index / 100);
/** Epoch milliseconds carry rounding error well below this. */
const WIDTH_TOLERANCE_MS = 0.5;

interface ZoomControlsProps {
  readonly fullRangeMs: Interval;
  readonly rangeMs: Interval;
  /** The time that stays in position while zooming. */
  readonly anchorMs: number;
  /** Shown until the chart is zoomed. A position slider then replaces it. */
  readonly hint: string;
  readonly onChange: (rangeMs: Interval) => void;
}

/** The one-handed and VoiceOver alternative to pinching. */
export function ZoomControls({
  fullRangeMs,
  rangeMs,
  anchorMs,
  hint,
  onChange,
}: ZoomControlsProps) {
  const visibleMs = rangeMs.max - rangeMs.min;
  const hiddenMs = fullRangeMs.max - fullRangeMs.min - visibleMs;
  const isZoomed = hiddenMs > WIDTH_TOLERANCE_MS;
  const anchorFraction = clamp((anchorMs - rangeMs.min) / visibleMs, 0, 1);
  const zoom = (factor: number) =>
    onChange(transformRange(rangeMs, fullRangeMs, { factor, anchorFraction }));
  const moveTo = (fraction: number) => {
    const min = fullRangeMs.min + fraction * hiddenMs;
    onChange({ min, max: min + visibleMs });
  };
  const buttonProps = { variant: 'tinted', isIconOnly: true, isSmall: true } as const;

  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        {isZoomed ? (
          <StepSlider
            label={SESSION_DETAIL_TEXT.position}
            steps={POSITION_STEPS}
            value={(rangeMs.min - fullRangeMs.min) / hiddenMs}
            valueText={formatOffset(rangeMs.min - fullRangeMs.min, 1)}
            onChange={moveTo}
          />
        ) : (
          <Caption isCompact>{hint}</Caption>
        )}
      </View>
      <Button
        {...buttonProps}
        label={SESSION_DETAIL_TEXT.zoomOut}
        icon={ZoomOut}
        isDisabled={!isZoomed}
        onPress={() => zoom(1 / ZOOM_FACTOR)}
      />
      <Button
        {...buttonProps}
        label={SESSION_DETAIL_TEXT.zoomIn}
        icon={ZoomIn}
        isDisabled={visibleMs < MINIMUM_VISIBLE_MS + WIDTH_TOLERANCE_MS}
        onPress={() => zoom(ZOOM_FACTOR)}
      />
    </View>
  );
}

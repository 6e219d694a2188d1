import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SESSION_DETAIL_TEXT } from '@/constants/sessionDetailText';
import { layout } from '@/design/layout';
import { MINIMUM_VISIBLE_MS, transformRange } from '@/sessions/chartData';
import type { Trace } from '@/sessions/trace';
import { clamp, type Interval } from '@/utils/math';

import { OverviewStrip } from './OverviewStrip';

const ZOOM_FACTOR = 3;
/** One page overlaps the previous by a fifth. */
const PAGE_FRACTION = 0.8;
/** Epoch milliseconds carry rounding error well below this. */
const TOLERANCE_MS = 0.5;
const ROUND_BUTTON = { variant: 'tinted', isIconOnly: true, isSmall: true } as const;

interface ZoomControlsProps {
  readonly trace: Trace;
  readonly fullRangeMs: Interval;
  readonly rangeMs: Interval;
  /** The time that stays in position while zooming. */
  readonly anchorMs: number;
  /** Shown until the chart is zoomed. */
  readonly hint: string;
  readonly onChange: (rangeMs: Interval) => void;
}

/** The one-handed and VoiceOver alternative to two-finger gestures. */
export function ZoomControls(props: ZoomControlsProps) {
  const { trace, fullRangeMs, rangeMs, anchorMs, hint, onChange } = props;
  const visibleMs = rangeMs.max - rangeMs.min;
  const hasEarlierPart = rangeMs.min > fullRangeMs.min + TOLERANCE_MS;
  const hasLaterPart = rangeMs.max < fullRangeMs.max - TOLERANCE_MS;
  const isZoomed = hasEarlierPart || hasLaterPart;
  const anchorFraction = clamp((anchorMs - rangeMs.min) / visibleMs, 0, 1);
  const zoomBy = (factor: number) =>
    onChange(transformRange(rangeMs, fullRangeMs, { factor, anchorFraction }));
  const shiftBy = (shiftFraction: number) =>
    onChange(transformRange(rangeMs, fullRangeMs, { shiftFraction }));

  return (
    <>
      <View style={[layout.row, styles.buttons]}>
        {isZoomed ? (
          <>
            <Button
              label={SESSION_DETAIL_TEXT.showAll}
              variant="tinted"
              isSmall
              onPress={() => onChange(fullRangeMs)}
              style={layout.fill}
            />
            <Button
              {...ROUND_BUTTON}
              label={SESSION_DETAIL_TEXT.earlier}
              icon={ChevronLeft}
              isDisabled={!hasEarlierPart}
              onPress={() => shiftBy(-PAGE_FRACTION)}
            />
            <Button
              {...ROUND_BUTTON}
              label={SESSION_DETAIL_TEXT.later}
              icon={ChevronRight}
              isDisabled={!hasLaterPart}
              onPress={() => shiftBy(PAGE_FRACTION)}
            />
          </>
        ) : (
          <Caption isCompact style={layout.fill}>
            {hint}
          </Caption>
        )}
        <Button
          {...ROUND_BUTTON}
          label={SESSION_DETAIL_TEXT.zoomOut}
          icon={ZoomOut}
          isDisabled={!isZoomed}
          onPress={() => zoomBy(1 / ZOOM_FACTOR)}
        />
        <Button
          {...ROUND_BUTTON}
          label={SESSION_DETAIL_TEXT.zoomIn}
          icon={ZoomIn}
          isDisabled={visibleMs < MINIMUM_VISIBLE_MS + TOLERANCE_MS}
          onPress={() => zoomBy(ZOOM_FACTOR)}
        />
      </View>
      {isZoomed && (
        <OverviewStrip
          trace={trace}
          fullRangeMs={fullRangeMs}
          rangeMs={rangeMs}
          onMoveCenter={(timeMs) => shiftBy((timeMs - rangeMs.min) / visibleMs - 0.5)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 6 } });

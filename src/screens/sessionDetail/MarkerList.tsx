import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GroupedCard } from '@/components/Card';
import { PressableScale } from '@/components/PressableScale';
import { MARKER_TEXT } from '@/constants/sessionDetailText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import { type Marker } from '@/sessions/markers';
import { formatMicrotesla, formatOffset } from '@/utils/format';

/** The list is inside a scroll view, so it is rendered a page at a time. */
const PAGE_LENGTH = 30;

interface MarkerRowProps {
  readonly marker: Marker;
  readonly startMs: number;
  readonly onEdit: (marker: Marker) => void;
}

function MarkerRow({ marker, startMs, onEdit }: MarkerRowProps) {
  const { colors } = useTheme();
  const offset = formatOffset(marker.timestampMs - startMs, 1);
  return (
    <PressableScale
      accessibilityHint={MARKER_TEXT.editHint}
      onPress={() => onEdit(marker)}
      style={[layout.row, styles.row]}
    >
      <View style={[layout.centered, styles.number, { backgroundColor: colors.accentFill }]}>
        <AppText variant="captionMedium" color="accent" isCompact>
          {marker.number}
        </AppText>
      </View>
      <View style={layout.fill}>
        <View style={layout.spacedRow}>
          <AppText
            variant="bodyMedium"
            color={marker.label ? 'textPrimary' : 'accent'}
            style={layout.shrink}
          >
            {marker.label || MARKER_TEXT.addLabel}
          </AppText>
          <AppText variant="bodyMedium" isNumeric isCompact>
            {formatMicrotesla(marker.magnitude)}
          </AppText>
        </View>
        <Caption>{MARKER_TEXT.describeValues(offset, marker)}</Caption>
      </View>
    </PressableScale>
  );
}

interface MarkerListProps extends Omit<MarkerRowProps, 'marker'> {
  readonly markers: readonly Marker[];
  readonly onShare: () => void;
}

export function MarkerList({ markers, startMs, onEdit, onShare }: MarkerListProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  if (markers.length === 0) return null;
  return (
    <>
      <View style={layout.spacedRow}>
        <AppText role="heading" variant="section">
          {MARKER_TEXT.title}
        </AppText>
        <Button label={MARKER_TEXT.share} icon={Share} variant="tinted" isSmall onPress={onShare} />
      </View>
      <GroupedCard>
        {markers.slice(0, visibleCount).map((marker) => (
          <MarkerRow key={marker.number} marker={marker} startMs={startMs} onEdit={onEdit} />
        ))}
      </GroupedCard>
      {markers.length > visibleCount && (
        <Button
          label={MARKER_TEXT.showMore}
          variant="secondary"
          isSmall
          onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingVertical: SPACING.sm + 2 },
  number: { minWidth: 28, minHeight: 28, paddingHorizontal: 4, borderRadius: RADIUS.pill },
});

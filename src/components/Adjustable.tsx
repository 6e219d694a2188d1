import { View, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends ViewProps {
  readonly label: string;
  readonly valueText: string;
  /** Called with 1 or −1 when a VoiceOver user swipes up or down. */
  readonly onAdjust: (direction: number) => void;
}

/** Presents its children to VoiceOver as one slider. */
export function Adjustable({ label, valueText, onAdjust, ...viewProps }: AdjustableProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}

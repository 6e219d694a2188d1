import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Caption } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Badge } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { COMMON_TEXT } from '@/constants/commonText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { DISABLED_OPACITY, RADIUS, SIZE, SPACING } from '@/design/tokens';
import type { Entry } from '@/storage/Entry';

const DELETE_ACTIONS = [{ name: 'delete', label: COMMON_TEXT.delete }];

interface DeleteActionProps {
  readonly progress: SharedValue<number>;
  readonly onPress: () => void;
}

/** Hidden from VoiceOver, which has the row's own delete action. */
function DeleteAction({ progress, onPress }: DeleteActionProps) {
  const { colors } = useTheme();
  const revealStyle = useAnimatedStyle(() => {
    const visibility = Math.min(1, progress.get());
    return { opacity: visibility, transform: [{ scale: visibility }] };
  });
  return (
    <Animated.View aria-hidden style={revealStyle}>
      <PressableScale
        onPress={onPress}
        style={[layout.centered, styles.delete, { backgroundColor: colors.destructiveFill }]}
      >
        <Icon icon={Trash} color="onFill" />
        <AppText variant="captionMedium" color="onFill" isCompact>
          {COMMON_TEXT.delete}
        </AppText>
      </PressableScale>
    </Animated.View>
  );
}

interface SwipeableRowProps extends PropsWithChildren {
  readonly entry: Entry;
  readonly badge: string | undefined;
  readonly detail: string;
  /** Makes the row a checkbox. */
  readonly isChecked?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
  /** Without it the row cannot be swiped. */
  readonly onDelete: (() => void) | undefined;
}

export function SwipeableRow(props: SwipeableRowProps) {
  const { entry, badge, detail, isChecked, isDisabled, onPress, onDelete, children } = props;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipeable = onDelete !== undefined;
  // FlashList reuses this component for other entries.
  useEffect(() => swipeableRef.current?.reset(), [entry.id, isSwipeable]);

  const deleteAndClose = () => {
    swipeableRef.current?.close();
    onDelete?.();
  };
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isSwipeable}
      overshootRight={false}
      // A swipe to the right belongs to the stack's back gesture.
      dragOffsetFromLeftEdge={SIZE.touchTarget}
      renderRightActions={(progress) => (
        <DeleteAction progress={progress} onPress={deleteAndClose} />
      )}
      containerStyle={styles.container}
    >
      <PressableScale
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-label={[entry.name, badge, detail].filter(Boolean).join(', ')}
        aria-checked={isChecked}
        accessibilityActions={isSwipeable ? DELETE_ACTIONS : undefined}
        onAccessibilityAction={onDelete}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.row, isDisabled && styles.disabled]}
      >
        <Card style={[layout.row, styles.card]}>
          {isChecked !== undefined && (
            <Icon
              icon={isChecked ? CircleCheck : Circle}
              color={isChecked ? 'accent' : 'controlBorder'}
              size={24}
            />
          )}
          <View style={layout.fill}>
            <View style={layout.row}>
              <AppText variant="bodyMedium" numberOfLines={2} style={layout.shrink}>
                {entry.name}
              </AppText>
              {badge !== undefined && <Badge label={badge} />}
            </View>
            <Caption>{detail}</Caption>
          </View>
          <View style={styles.trailing}>{children}</View>
        </Card>
      </PressableScale>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.sm },
  row: { marginHorizontal: SIZE.screenMargin },
  card: { paddingVertical: SPACING.md + 2, gap: SPACING.md },
  trailing: { alignItems: 'flex-end' },
  disabled: { opacity: DISABLED_OPACITY },
  delete: {
    flex: 1,
    width: 80,
    gap: 2,
    marginLeft: SPACING.sm - SIZE.screenMargin,
    marginRight: SIZE.screenMargin,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
});

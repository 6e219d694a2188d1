import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeaderButton } from '@/components/HeaderButton';
import { COMMON_TEXT } from '@/constants/commonText';
import { layout } from '@/design/layout';
import { SIZE, SPACING } from '@/design/tokens';

import { goBack } from './navigation';

interface ScreenHeaderProps {
  /** A title, or a view in its position. */
  readonly center?: ReactNode;
  readonly actions?: ReactNode;
}

export function ScreenHeader({ center, actions }: ScreenHeaderProps) {
  return (
    <View style={layout.row}>
      <View style={styles.side}>
        <HeaderButton label={COMMON_TEXT.back} icon={ChevronLeft} onPress={goBack} />
      </View>
      <View style={layout.shrink}>
        {typeof center === 'string' ? (
          <AppText role="heading" variant="section" isCompact numberOfLines={1}>
            {center}
          </AppText>
        ) : (
          center
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

export function LargeTitle({ children }: { readonly children: string }) {
  return (
    <AppText role="heading" variant="headline">
      {children}
    </AppText>
  );
}

// The sides share the free width equally, which centres the title whatever they hold.
const styles = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row', gap: SPACING.sm, minWidth: SIZE.touchTarget },
  actions: { justifyContent: 'flex-end' },
});

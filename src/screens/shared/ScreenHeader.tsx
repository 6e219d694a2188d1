import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeaderButton } from '@/components/HeaderButton';
import { COMMON_TEXT } from '@/constants/commonText';
import { layout } from '@/design/layout';
import { SIZE } from '@/design/tokens';

import { goBack } from './navigation';

interface ScreenHeaderProps {
  /** A title, or a view in its position. */
  readonly center?: ReactNode;
  readonly actions?: ReactNode;
}

export function ScreenHeader({ center, actions }: ScreenHeaderProps) {
  return (
    <View style={layout.row}>
      <HeaderButton label={COMMON_TEXT.back} icon={ChevronLeft} onPress={goBack} />
      <View style={[layout.fill, layout.centered]}>
        {typeof center === 'string' ? (
          <AppText role="heading" variant="section" isCompact numberOfLines={1}>
            {center}
          </AppText>
        ) : (
          center
        )}
      </View>
      <View style={[layout.row, styles.actions]}>{actions}</View>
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

const styles = StyleSheet.create({ actions: { minWidth: SIZE.touchTarget } });

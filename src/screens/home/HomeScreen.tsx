import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Box from 'lucide-react-native/icons/box';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { AmbientBackground } from '@/components/AmbientBackground';
import { AppText, Caption } from '@/components/AppText';
import { DipoleLines } from '@/components/DipoleLines';
import { HeaderButton } from '@/components/HeaderButton';
import { Icon } from '@/components/Icon';
import { COMMON_TEXT } from '@/constants/commonText';
import { HOME_TEXT } from '@/constants/homeText';
import { SETTINGS_TEXT } from '@/constants/settingsText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SIZE, SPACING } from '@/design/tokens';
import { Screen } from '@/screens/shared/Screen';
import { LargeTitle } from '@/screens/shared/ScreenHeader';

import { FeatureTile, SessionsTile } from './HomeTiles';
import { VisionCard } from './VisionCard';

function HomeHeader() {
  const { colors } = useTheme();
  return (
    <View style={layout.row}>
      <View style={[layout.centered, styles.logo, { backgroundColor: colors.brand }]}>
        <DipoleLines width={32} color="onFill" />
      </View>
      <AppText variant="section" isCompact style={layout.fill}>
        {COMMON_TEXT.appName}
      </AppText>
      <HeaderButton
        label={SETTINGS_TEXT.title}
        icon={Settings}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />} backdrop={<AmbientBackground />}>
      <LargeTitle>{HOME_TEXT.title}</LargeTitle>
      <VisionCard />
      <View style={styles.tiles}>
        <FeatureTile icon={Box} {...HOME_TEXT.arField} href="/ar" />
        <FeatureTile icon={Activity} {...HOME_TEXT.data} href="/data" />
      </View>
      <SessionsTile />
      <View style={[layout.row, layout.centered]}>
        <Icon icon={Info} color="textSecondary" size={SIZE.smallIcon} />
        <Caption style={layout.shrink}>{HOME_TEXT.disclaimer}</Caption>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 36, height: 36, borderRadius: 10, borderCurve: 'continuous' },
  tiles: { flexDirection: 'row', flexGrow: 1, gap: SPACING.md },
});

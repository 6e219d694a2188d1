import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Repeat from 'lucide-react-native/icons/repeat';
import Scan from 'lucide-react-native/icons/scan';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { StyleSheet, View } from 'react-native';

import { AmbientBackground } from '@/components/AmbientBackground';
import { AppText, Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DipoleLines } from '@/components/DipoleLines';
import { COMMON_TEXT } from '@/constants/commonText';
import { LIMITS_TEXT } from '@/constants/limitsText';
import { SPACING } from '@/design/tokens';
import { IconParagraph } from '@/screens/shared/IconParagraph';
import { goBack } from '@/screens/shared/navigation';
import { Screen } from '@/screens/shared/Screen';
import { ScreenHeader } from '@/screens/shared/ScreenHeader';
import { useAppStores } from '@/state/AppStoresContext';

interface LimitsScreenProps {
  readonly isFirstLaunch?: boolean;
}

export function LimitsScreen({ isFirstLaunch = false }: LimitsScreenProps) {
  const { settings } = useAppStores();
  // The root stack leaves this screen for Home as soon as the setting changes.
  const acknowledge = () => settings.update({ limitsAcknowledged: true });
  return (
    <Screen
      header={!isFirstLaunch && <ScreenHeader />}
      backdrop={<AmbientBackground />}
      footer={
        <Button label={LIMITS_TEXT.acknowledge} onPress={isFirstLaunch ? acknowledge : goBack} />
      }
    >
      <View style={[styles.heading, isFirstLaunch && styles.firstLaunchHeading]}>
        <View style={styles.motif}>
          <DipoleLines width={170} />
        </View>
        <Caption variant="captionMedium">{COMMON_TEXT.appName}</Caption>
        <AppText role="heading" variant="display">
          {LIMITS_TEXT.title}
        </AppText>
      </View>
      <Card isTranslucent style={styles.limits}>
        <IconParagraph icon={CircleQuestionMark} {...LIMITS_TEXT.source} />
        <IconParagraph icon={CircleDot} {...LIMITS_TEXT.disc} />
        <IconParagraph icon={Scan} {...LIMITS_TEXT.sampling} />
        <IconParagraph icon={ZapOff} {...LIMITS_TEXT.magneticOnly} />
        <IconParagraph icon={ShieldAlert} {...LIMITS_TEXT.uncalibrated} />
      </Card>
      <Card isTranslucent>
        <IconParagraph icon={Repeat} {...LIMITS_TEXT.repeat} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end', paddingBottom: SPACING.xs },
  firstLaunchHeading: { flexGrow: 1, maxHeight: 190 },
  motif: { position: 'absolute', right: -32, bottom: SPACING.sm },
  limits: { gap: SPACING.lg },
});

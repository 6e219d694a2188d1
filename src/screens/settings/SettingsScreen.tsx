import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText, Caption } from '@/components/AppText';
import { GroupedCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StepSlider } from '@/components/StepSlider';
import { SETTINGS_TEXT } from '@/constants/settingsText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { IconParagraph } from '@/screens/shared/IconParagraph';
import { RangeSlider } from '@/screens/shared/RangeSlider';
import { SampleRatePicker } from '@/screens/shared/SampleRatePicker';
import { Screen } from '@/screens/shared/Screen';
import { LargeTitle, ScreenHeader } from '@/screens/shared/ScreenHeader';
import { APPEARANCES } from '@/settings/settingsSchema';
import { useAppStores } from '@/state/AppStoresContext';
import { useSetting } from '@/state/hooks';
import { formatMicrotesla } from '@/utils/format';

const VOLUME_STEPS = Array.from({ length: 21 }, (_, index) => index / 20);

function Section({ title, children }: PropsWithChildren<{ readonly title: string }>) {
  return (
    <View style={layout.stack}>
      <Caption role="heading" variant="captionMedium" style={styles.sectionTitle}>
        {title}
      </Caption>
      <GroupedCard>{children}</GroupedCard>
    </View>
  );
}

interface SettingRowProps extends PropsWithChildren {
  readonly label: string;
  readonly value?: string;
}

function SettingRow({ label, value, children }: SettingRowProps) {
  return (
    <View style={children ? styles.controlRow : styles.row}>
      {/* A control below has the same label and value, so VoiceOver skips these. */}
      <View accessible={!children} aria-hidden={Boolean(children)} style={layout.spacedRow}>
        <AppText style={layout.shrink}>{label}</AppText>
        <AppText variant="bodyMedium">{value}</AppText>
      </View>
      {children}
    </View>
  );
}

function MeasuringSection() {
  const { settings } = useAppStores();
  const rangeUt = useSetting('rangeUt');
  const volume = useSetting('audioMaxVolume');
  return (
    <Section title={SETTINGS_TEXT.measuring}>
      <SettingRow label={SETTINGS_TEXT.sampleRate}>
        <View style={styles.picker}>
          <SampleRatePicker />
        </View>
      </SettingRow>
      <SettingRow label={SETTINGS_TEXT.defaultRange} value={formatMicrotesla(rangeUt, 0)}>
        <RangeSlider
          label={SETTINGS_TEXT.defaultRange}
          rangeUt={rangeUt}
          onChange={(value) => settings.update({ rangeUt: value })}
        />
      </SettingRow>
      <SettingRow label={SETTINGS_TEXT.volumeCap} value={SETTINGS_TEXT.formatVolume(volume)}>
        <StepSlider
          label={SETTINGS_TEXT.volumeCap}
          steps={VOLUME_STEPS}
          value={volume}
          valueText={SETTINGS_TEXT.formatVolume(volume)}
          onChange={(audioMaxVolume) => settings.update({ audioMaxVolume })}
        />
      </SettingRow>
    </Section>
  );
}

function AppearanceSection() {
  const { settings, playHaptic } = useAppStores();
  const { colors } = useTheme();
  return (
    <Section title={SETTINGS_TEXT.appearance}>
      <View style={styles.picker}>
        <SegmentedControl
          label={SETTINGS_TEXT.appearance}
          values={APPEARANCES}
          selectedValue={useSetting('appearance')}
          getLabel={(appearance) => SETTINGS_TEXT.appearances[appearance]}
          onSelect={(appearance) => {
            playHaptic('selection');
            settings.update({ appearance });
          }}
        />
      </View>
      <View style={[layout.row, styles.row]}>
        <View accessible style={layout.fill}>
          <AppText>{SETTINGS_TEXT.haptics}</AppText>
          <Caption>{SETTINGS_TEXT.hapticsDetail}</Caption>
        </View>
        <Switch
          accessibilityLabel={SETTINGS_TEXT.haptics}
          value={useSetting('hapticsEnabled')}
          onValueChange={(hapticsEnabled) => settings.update({ hapticsEnabled })}
          trackColor={{ true: colors.brand }}
        />
      </View>
    </Section>
  );
}

function AboutSection() {
  const { appVersion } = useAppStores().services;
  return (
    <Section title={SETTINGS_TEXT.about}>
      <PressableScale onPress={() => router.navigate('/limits')} style={[layout.row, styles.row]}>
        <AppText style={layout.fill}>{SETTINGS_TEXT.limits}</AppText>
        <Icon icon={ChevronRight} color="textSecondary" />
      </PressableScale>
      <View style={styles.row}>
        <IconParagraph
          icon={Lock}
          title={SETTINGS_TEXT.privacy}
          detail={SETTINGS_TEXT.privacyDetail}
        />
      </View>
      <SettingRow label={SETTINGS_TEXT.version} value={appVersion} />
    </Section>
  );
}

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader />}>
      <LargeTitle>{SETTINGS_TEXT.title}</LargeTitle>
      <MeasuringSection />
      <AppearanceSection />
      <AboutSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: SPACING.xs },
  row: { paddingVertical: SPACING.md },
  controlRow: { paddingTop: SPACING.md },
  picker: { paddingVertical: SPACING.sm },
});

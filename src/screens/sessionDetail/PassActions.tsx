import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_PASS_COUNT, MINIMUM_PASS_COUNT } from '@/analysis/comparePasses';
import { Button } from '@/components/Button';
import { SESSION_DETAIL_TEXT } from '@/constants/sessionDetailText';
import { SESSIONS_TEXT } from '@/constants/sessionsText';
import { SPACING } from '@/design/tokens';
import { openComparison, useOpenData } from '@/screens/shared/navigation';
import { getPassStem } from '@/sessions/passNames';
import type { Session } from '@/sessions/Session';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore, useIsRecording, useIsSensorAvailable } from '@/state/hooks';
import { getReadableEntries } from '@/storage/Catalog';

/** Offers another pass, and a comparison with the latest passes of the same name. */
export function PassActions({ session }: { readonly session: Session }) {
  const openData = useOpenData();
  const isRecording = useIsRecording();
  const canRecord = useIsSensorAvailable() && !isRecording;
  const sessions = useFocusedStore(useAppStores().sessions.store, (state) => state);
  const stem = getPassStem(session.name);
  const otherPassIds = getReadableEntries(sessions)
    .filter(
      ({ id, name }) => id !== session.id && name.startsWith(stem) && getPassStem(name) === stem,
    )
    .map(({ id }) => id);
  const passIds = [session.id, ...otherPassIds].slice(0, MAXIMUM_PASS_COUNT);

  return (
    <View style={styles.actions}>
      <Button
        label={SESSION_DETAIL_TEXT.recordAnotherPass}
        icon={Repeat}
        variant="secondary"
        isSmall
        isDisabled={!canRecord}
        onPress={() => openData({ previousPassId: session.id })}
        style={styles.action}
      />
      {passIds.length >= MINIMUM_PASS_COUNT && (
        <Button
          label={SESSIONS_TEXT.describeCompare(passIds.length)}
          icon={Layers}
          variant="secondary"
          isSmall
          onPress={() => openComparison(passIds)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});

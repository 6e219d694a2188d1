import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { NameSheet } from '@/components/NameSheet';
import { Sheet } from '@/components/Sheet';
import { COMMON_TEXT } from '@/constants/commonText';
import { DATA_TEXT, VALUE_TEXT, type ValueName } from '@/constants/dataText';
import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { HintBanner } from '@/screens/shared/HintBanner';
import { Screen } from '@/screens/shared/Screen';
import { ScreenHeader } from '@/screens/shared/ScreenHeader';
import { SensorGate } from '@/screens/shared/SensorGate';
import { createNextPassName } from '@/sessions/passNames';
import { useAppStores } from '@/state/AppStoresContext';
import { useSensor } from '@/state/hooks';

import { LiveChartCard } from './LiveChartCard';
import { ComponentTiles, ValueList } from './LiveValues';
import { RecordControls } from './RecordControls';

interface NewRecordingSheetProps {
  readonly previousPassId: string | undefined;
  readonly onClose: () => void;
}

function NewRecordingSheet({ previousPassId, onClose }: NewRecordingSheetProps) {
  const { recorder, sessions, toasts } = useAppStores();
  const previousPass = sessions.getEntry(previousPassId ?? '');
  return (
    <NameSheet
      title={DATA_TEXT.newRecording}
      fieldLabel={DATA_TEXT.optionalName}
      initialValue={previousPass ? createNextPassName(previousPass.name, sessions.getNames()) : ''}
      placeholder={recorder.getDefaultName()}
      isOptional
      submitLabel={DATA_TEXT.confirmStart}
      onSubmit={(name) => {
        toasts.clear();
        return recorder.start(name);
      }}
      onClose={onClose}
    />
  );
}

function DataView() {
  const { measurement } = useAppStores();
  const { previousPassId } = useLocalSearchParams<{ previousPassId?: string }>();
  const [isNaming, setIsNaming] = useState(false);
  const [explainedValue, setExplainedValue] = useState<ValueName | null>(null);
  useSensor();

  const closeSheet = () => {
    setIsNaming(false);
    setExplainedValue(null);
    if (previousPassId !== undefined) router.setParams({ previousPassId: undefined });
  };
  const nameSheet = (isNaming || previousPassId !== undefined) && (
    <NewRecordingSheet previousPassId={previousPassId} onClose={closeSheet} />
  );
  const explanationSheet = explainedValue !== null && (
    <Sheet title={VALUE_TEXT[explainedValue].label} onDismiss={closeSheet}>
      <AppText color="textSecondary">{VALUE_TEXT[explainedValue].explanation}</AppText>
      <Button label={COMMON_TEXT.done} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
  const baselineButton = (
    <HeaderButton
      label={MEASUREMENT_TEXT.setBaseline}

      onPress={() => measurement.requestBaseline()}
    />
  );

  return (
    <Screen
      header={<ScreenHeader center={DATA_TEXT.title} actions={baselineButton} />}
      footer={
        <>
          <HintBanner />
          <RecordControls onStart={() => setIsNaming(true)} />
        </>
      }
      sheet={nameSheet || explanationSheet}
      hidesBanners
    >
      <LiveChartCard onExplain={setExplainedValue} />
      <ComponentTiles onExplain={setExplainedValue} />
      <ValueList onExplain={setExplainedValue} />
    </Screen>
  );
}

export function DataScreen() {
  return (
    <SensorGate screenTitle={DATA_TEXT.title}>
      <DataView />
    </SensorGate>
  );
}

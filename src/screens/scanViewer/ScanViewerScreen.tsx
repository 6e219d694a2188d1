import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShareIcon from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ControlPanel } from '@/components/ControlPanel';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FieldLegend } from '@/components/FieldLegend';
import { HeaderButton } from '@/components/HeaderButton';
import { StatisticRow } from '@/components/StatisticRow';
import { COMMON_TEXT } from '@/constants/commonText';
import { SCAN_VIEWER_TEXT } from '@/constants/scanText';
import { SHARE_TEXT } from '@/constants/sessionsText';
import { ThemeProvider } from '@/design/theme';
import { createPlyExport } from '@/scan/ply';
import { createPointCloud } from '@/scan/PointCloud';
import { getFittingRangeUt, type Scan } from '@/scan/Scan';
import { readScanPoints, type ScanPoint } from '@/scan/scanCsv';
import { EntryNotFoundScreen, EntryProblem } from '@/screens/shared/EntryProblem';
import { goBack } from '@/screens/shared/navigation';
import { RangeSlider } from '@/screens/shared/RangeSlider';
import { RenameSheet } from '@/screens/shared/RenameSheet';
import { Screen } from '@/screens/shared/Screen';
import { ScreenHeader } from '@/screens/shared/ScreenHeader';
import { useActionMenu } from '@/screens/shared/useActionMenu';
import { useConfirmDelete } from '@/screens/shared/useConfirmDelete';
import { useEntry } from '@/screens/shared/useEntry';
import { type Share, useShare } from '@/screens/shared/useShare';
import { useAppStores } from '@/state/AppStoresContext';
import { formatMicrotesla, formatNumber } from '@/utils/format';

import { CloudStage } from './CloudStage';

interface ScanContentProps {
  readonly scan: Scan;
  readonly share: Share;
}

function UnreadableScan({ scan, share }: ScanContentProps) {
  const shareCsv = () => share.chooseFormat((format) => share.shareCsv(scan, format));
  return (
    <EntryProblem problem="unreadable">
      <Button label={SHARE_TEXT.share} icon={ShareIcon} onPress={shareCsv} />
    </EntryProblem>
  );
}

function ScanContent({ scan, share }: ScanContentProps) {
  const { documents } = useAppStores().services;
  const [points] = useState(() => readScanPoints(documents, scan));
  const cloud = useMemo(() => createPointCloud(points), [points]);
  const [rangeUt, setRangeUt] = useState(() => getFittingRangeUt(scan));
  const [selectedPoint, setSelectedPoint] = useState<ScanPoint | null>(null);
  if (points.length === 0) return <UnreadableScan scan={scan} share={share} />;

  const sharePly = () => share.shareText(createPlyExport(scan.name, points, rangeUt));
  const chooseFormat = () =>
    share.chooseFormat(
      (format) => share.shareCsv(scan, format),
      [{ label: SHARE_TEXT.ply, onPress: sharePly }],
    );
  const { x, y, z } = cloud.size;
  return (
    <>
      <CloudStage
        cloud={cloud}
        rangeUt={rangeUt}
        selectedPoint={selectedPoint}
        onSelect={setSelectedPoint}
      />
      <ControlPanel>
        <StatisticRow
          statistics={[
            { label: SCAN_VIEWER_TEXT.points, value: formatNumber(points.length) },
            { label: SCAN_VIEWER_TEXT.strongest, value: formatMicrotesla(scan.strongestDeltaUt) },
            { label: SCAN_VIEWER_TEXT.size, value: SCAN_VIEWER_TEXT.formatSize(x, y, z) },
          ]}
        />
        <View>
          <FieldLegend
            rangeUt={rangeUt}
            deltaUt={selectedPoint?.delta ?? null}
            caption={SCAN_VIEWER_TEXT.rangeHint}
          />
          <RangeSlider
            label={SCAN_VIEWER_TEXT.colorRange}
            rangeUt={rangeUt}
            onChange={setRangeUt}
          />
        </View>
        <Button label={SHARE_TEXT.share} icon={ShareIcon} onPress={chooseFormat} />
      </ControlPanel>
    </>
  );
}

function ScanViewer() {
  const { scans } = useAppStores();
  const { entry: scan, isFileMissing } = useEntry(scans);
  const share = useShare();
  const showMenu = useActionMenu();
  const confirmDelete = useConfirmDelete(scans);
  const [isRenaming, setIsRenaming] = useState(false);
  if (scan === undefined) return <EntryNotFoundScreen />;

  const showActions = () =>
    showMenu({
      actions: [
        { label: COMMON_TEXT.rename, onPress: () => setIsRenaming(true) },
        {
          label: COMMON_TEXT.delete,
          isDestructive: true,
          onPress: () => confirmDelete(scan, goBack),
        },
      ],
    });
  const moreButton = (
    <HeaderButton label={SCAN_VIEWER_TEXT.more} icon={Ellipsis} onPress={showActions} />
  );
  const renameSheet = isRenaming && (
    <RenameSheet catalog={scans} entry={scan} onClose={() => setIsRenaming(false)} />
  );
  return (
    <Screen
      header={<ScreenHeader center={scan.name} actions={moreButton} />}
      sheet={renameSheet || share.progressSheet}
      contentMode="fixed"
    >
      {isFileMissing ? (
        <EntryProblem problem="fileMissing" />
      ) : (
        <ErrorBoundary renderFallback={() => <UnreadableScan scan={scan} share={share} />}>
          <ScanContent key={scan.id} scan={scan} share={share} />
        </ErrorBoundary>
      )}
    </Screen>
  );
}

export function ScanViewerScreen() {
  return (
    <ThemeProvider scheme="dark">
      <ScanViewer />
    </ThemeProvider>
  );
}

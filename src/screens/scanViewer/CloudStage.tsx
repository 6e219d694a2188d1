import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Caption } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLayoutSize } from '@/components/useLayoutSize';
import { SCAN_VIEWER_TEXT } from '@/constants/scanText';
import { layout } from '@/design/layout';
import { SIZE } from '@/design/tokens';
import { getGridSpacingM } from '@/scan/cloudPaths';
import type { PointCloud } from '@/scan/PointCloud';
import {
  type Camera,
  CAMERA_PRESETS,
  createProjection,
  orbitCamera,
  panCamera,
  pickPoint,
  zoomCamera,
} from '@/scan/projection';
import type { ScanPoint } from '@/scan/scanCsv';

import { CloudDrawing } from './CloudDrawing';

const VIEW_NAMES = ['orbit', 'top', 'front'] as const;

function getViewName({ yawRadians, pitchRadians }: Camera) {
  const hasSameAngles = (preset: Camera) =>
    preset.yawRadians === yawRadians && preset.pitchRadians === pitchRadians;
  return VIEW_NAMES.find((name) => hasSameAngles(CAMERA_PRESETS[name])) ?? 'orbit';
}

interface CloudStageProps {
  readonly cloud: PointCloud;
  readonly rangeUt: number;
  readonly selectedPoint: ScanPoint | null;
  readonly onSelect: (point: ScanPoint | null) => void;
}

export function CloudStage({ cloud, rangeUt, selectedPoint, onSelect }: CloudStageProps) {
  const [size, handleLayout] = useLayoutSize({ width: 360, height: 360 });
  const [camera, setCamera] = useState<Camera>(CAMERA_PRESETS.orbit);
  const [isDragging, setIsDragging] = useState(false);
  const projection = useMemo(() => createProjection(cloud, camera, size), [cloud, camera, size]);

  const drag = Gesture.Pan()
    .withTestId('cloud-drag')
    .runOnJS(true)
    .onStart(() => setIsDragging(true))
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const move = numberOfPointers === 1 ? orbitCamera : panCamera;
      setCamera((current) => move(current, changeX, changeY));
    })
    .onFinalize(() => setIsDragging(false));
  const zoom = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setIsDragging(true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      setCamera((current) =>
        zoomCamera(current, scaleChange, focalX - size.width / 2, focalY - size.height / 2),
      ),
    )
    .onFinalize(() => setIsDragging(false));
  const tap = Gesture.Tap()
    .withTestId('cloud-tap')
    .runOnJS(true)
    .onEnd((touch) => onSelect(pickPoint(cloud.points, projection, touch)));

  return (
    <View style={styles.stage}>
      <View style={styles.views}>
        <SegmentedControl
          label={SCAN_VIEWER_TEXT.view}
          values={VIEW_NAMES}
          selectedValue={getViewName(camera)}
          getLabel={(name) => SCAN_VIEWER_TEXT.views[name]}
          onSelect={(name) => setCamera(CAMERA_PRESETS[name])}
        />
      </View>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, zoom), tap)}>
        <View
          accessible
          role="img"
          aria-label={SCAN_VIEWER_TEXT.describeCloud(cloud.points.length)}
          collapsable={false}
          onLayout={handleLayout}
          style={styles.canvas}
        >
          <CloudDrawing
            cloud={cloud}
            camera={camera}
            projection={projection}
            rangeUt={rangeUt}
            isDragging={isDragging}
            selectedPoint={selectedPoint}
          />
        </View>
      </GestureDetector>
      <View style={layout.spacedRow}>
        <Caption isCompact>{SCAN_VIEWER_TEXT.describeGrid(getGridSpacingM(cloud))}</Caption>
        <Caption
          variant={selectedPoint ? 'captionMedium' : 'caption'}
          color={selectedPoint ? 'textPrimary' : 'textSecondary'}
          isCompact
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layout.shrink}
        >
          {selectedPoint
            ? SCAN_VIEWER_TEXT.describePoint(selectedPoint.delta, selectedPoint.magnitude)
            : SCAN_VIEWER_TEXT.gestureHint}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 220 },
  views: { alignSelf: 'center', width: 240 },
  canvas: { flex: 1, marginHorizontal: -SIZE.screenMargin },
});

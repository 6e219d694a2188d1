import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/design/theme';
import { createDotLayers, createGridPath, PATH_UNITS_PER_POINT } from '@/scan/cloudPaths';
import type { PointCloud } from '@/scan/PointCloud';
import type { Camera, Projection } from '@/scan/projection';
import type { ScanPoint } from '@/scan/scanCsv';

/** In a denser cloud highlights would only add noise, and double the drawing. */
const MAXIMUM_HIGHLIGHT_COUNT = 600;
const SELECTION_RADIUS = 12;

interface CloudDrawingProps {
  readonly cloud: PointCloud;
  readonly camera: Camera;
  readonly projection: Projection;
  readonly rangeUt: number;
  readonly isDragging: boolean;
  readonly selectedPoint: ScanPoint | null;
}

export const CloudDrawing = memo(function CloudDrawing(props: CloudDrawingProps) {
  const { cloud, camera, projection, rangeUt, isDragging, selectedPoint } = props;
  const { colors } = useTheme();
  const layers = createDotLayers(isDragging ? cloud.dragPoints : cloud.points, projection, rangeUt);
  const hasHighlights = cloud.points.length <= MAXIMUM_HIGHLIGHT_COUNT;
  const selection = selectedPoint && projection.project(selectedPoint);
  return (
    <Svg
      width={projection.width}
      height={projection.height}
      fill="none"
      style={{ position: 'absolute' }}
    >
      <Path d={createGridPath(cloud, camera, projection)} stroke={colors.border} />
      {layers.map(({ diameter, batches }, index) => (
        <G key={index} transform={`scale(${1 / PATH_UNITS_PER_POINT})`} strokeLinecap="round">
          {batches.map(({ color, path }) => (
            <Path key={color} testID="cloud-batch" d={path} stroke={color} strokeWidth={diameter} />
          ))}
          {hasHighlights && batches.length > 0 && (
            <Path
              d={batches.map(({ path }) => path).join('')}
              transform={`translate(${-diameter / 6} ${-diameter / 6})`}
              stroke={colors.onFill}
              strokeOpacity={0.45}
              strokeWidth={diameter / 3}
            />
          )}
        </G>
      ))}
      {selection && (
        <Circle
          cx={selection.x}
          cy={selection.y}
          r={SELECTION_RADIUS}
          stroke={colors.textPrimary}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
});

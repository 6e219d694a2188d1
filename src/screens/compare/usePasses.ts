import { useState } from 'react';

import { type ResampledPass, resamplePass } from '@/analysis/resamplePass';
import type { LineStyle } from '@/components/chart/LineChart';
import { getFullRange } from '@/sessions/chartData';
import type { Session } from '@/sessions/Session';
import { SessionReader } from '@/sessions/SessionReader';
import { useAppStores } from '@/state/AppStoresContext';
import type { Interval } from '@/utils/math';

const LINE_COLORS = ['seriesX', 'seriesY', 'seriesZ'] as const;

export interface Pass {
  readonly session: Session;
  readonly lineStyle: LineStyle;
  readonly reader: SessionReader;
  readonly fullRangeMs: Interval;
  readonly trimmedRangeMs: Interval;
  readonly resampled: ResampledPass;
}

function openPass(reader: SessionReader, session: Session, index: number): Pass {
  const fullRangeMs = reader.total === null ? { min: 0, max: 1 } : getFullRange(reader.total);
  return {
    session,
    lineStyle: {
      color: LINE_COLORS[index % LINE_COLORS.length] ?? 'accent',
      isDashed: index >= LINE_COLORS.length,
    },
    reader,
    fullRangeMs,
    trimmedRangeMs: fullRangeMs,
    resampled: resamplePass(reader, fullRangeMs),
  };
}

/** Trimming reads only the trimmed pass again. A `SummaryError` is thrown during rendering. */
export function usePasses(
  sessions: readonly Session[],
): [readonly Pass[], (pass: Pass, rangeMs: Interval) => void] {
  const { documents } = useAppStores().services;
  const [passes, setPasses] = useState(() =>
    sessions.map((session, index) =>
      openPass(new SessionReader(documents, session), session, index),
    ),
  );
  const trimPass = ({ session, reader }: Pass, trimmedRangeMs: Interval) =>
    setPasses((current) =>
      current.map((pass) =>
        pass.session === session
          ? { ...pass, trimmedRangeMs, resampled: resamplePass(reader, trimmedRangeMs) }
          : pass,
      ),
    );
  return [passes, trimPass];
}

import ChartLine from 'lucide-react-native/icons/chart-line';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { IconTile } from '@/components/IconTile';
import { MESSAGE_ICON_SIZE, MessageView } from '@/components/MessageView';
import { ProgressBar } from '@/components/ProgressBar';
import { COMMON_TEXT } from '@/constants/commonText';
import { SESSION_DETAIL_TEXT } from '@/constants/sessionDetailText';
import { SummaryError } from '@/sessions/summaryFile';
import { useAppStores } from '@/state/AppStoresContext';

import { EntryProblem, type EntryProblemProps } from './EntryProblem';

interface SummaryRebuildProps {
  readonly sessionId: string;
  readonly onRebuilt: () => void;
}

function SummaryRebuild({ sessionId, onRebuilt }: SummaryRebuildProps) {
  const { summaryRebuilder } = useAppStores();
  const percent = useStore(summaryRebuilder.store, (fractions) =>
    Math.floor((fractions[sessionId] ?? 0) * 100),
  );
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    void summaryRebuilder
      .rebuild(sessionId)
      .then((isRebuilt) => (isRebuilt ? onRebuilt() : setHasFailed(true)));
  }, [summaryRebuilder, sessionId, onRebuilt]);

  const text = hasFailed ? SESSION_DETAIL_TEXT.rebuildFailed : SESSION_DETAIL_TEXT.rebuilding;
  return (
    <MessageView illustration={<IconTile icon={ChartLine} size={MESSAGE_ICON_SIZE} />} {...text}>
      {hasFailed ? (
        <Button label={COMMON_TEXT.tryAgain} variant="secondary" onPress={onRebuilt} />
      ) : (
        <ProgressBar label={text.title} fraction={percent / 100} />
      )}
    </MessageView>
  );
}

/**
 * Damage can surface in any read, such as a deep zoom. When a child throws `SummaryError`, this
 * rebuilds that summary and then renders the children again. Any other error shows `problem`.
 */
export function SummaryBoundary({ problem, children }: EntryProblemProps) {
  return (
    <ErrorBoundary
      renderFallback={(error, retry) =>
        error instanceof SummaryError ? (
          <SummaryRebuild sessionId={error.sessionId} onRebuilt={retry} />
        ) : (
          <EntryProblem problem={problem} />
        )
      }
    >
      {children}
    </ErrorBoundary>
  );
}

import { type ReactNode, useEffect, useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { COMMON_TEXT } from '@/constants/commonText';
import { SHARE_TEXT } from '@/constants/sessionsText';
import { CSV_FORMATS, type CsvFormat } from '@/settings/settingsSchema';
import { useAppStores } from '@/state/AppStoresContext';
import { useSetting } from '@/state/hooks';
import type { Entry } from '@/storage/Entry';
import type { ExportOptions, ExportResult, TextExport } from '@/storage/FileExporter';

import { type MenuAction, useActionMenu } from './useActionMenu';

export interface Share {
  shareCsv(entry: Entry, format: CsvFormat): void;
  shareText(textExport: TextExport): void;
  /** Offers the CSV formats, the last used one first, and remembers the choice. */
  chooseFormat(onSelect: (format: CsvFormat) => void, otherActions?: readonly MenuAction[]): void;
  /** The sheet with the progress of a long conversion, or `null`. */
  readonly progressSheet: ReactNode;
}

export function useShare(): Share {
  const { exporter, settings, toasts } = useAppStores();
  const showMenu = useActionMenu();
  const lastFormat = useSetting('csvFormat');
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(start: (options: ExportOptions) => Promise<ExportResult>) {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    toasts.clear();
    const result = await start({
      signal: controllerRef.current.signal,
      onProgress: (fraction) => setPercent(fraction < 1 ? Math.floor(fraction * 100) : null),
    });
    controllerRef.current = null;
    setPercent(null);
    // The share sheet reports cancelling as success, so success shows no toast.
    if (result === 'failed' || result === 'sharing-unavailable') {
      toasts.show({ ...SHARE_TEXT.errors[result], isError: true });
    }
  }

  const chooseFormat: Share['chooseFormat'] = (onSelect, otherActions = []) => {
    const formats = [lastFormat, ...CSV_FORMATS.filter((format) => format !== lastFormat)];
    const formatActions = formats.map((csvFormat) => ({
      label: SHARE_TEXT.formats[csvFormat],
      onPress: () => {
        settings.update({ csvFormat });
        onSelect(csvFormat);
      },
    }));
    showMenu({
      title: SHARE_TEXT.formatTitle,
      message: SHARE_TEXT.formatMessage,
      actions: [...formatActions, ...otherActions],
    });
  };

  const cancel = () => controllerRef.current?.abort();
  return {
    shareCsv: (entry, format) =>
      void runExport((options) => exporter.shareCsv(entry, format, options)),
    shareText: (textExport) => void runExport(() => exporter.shareText(textExport)),
    chooseFormat,
    progressSheet:
      percent === null ? null : (
        <Sheet title={SHARE_TEXT.preparing}>
          <ProgressBar label={SHARE_TEXT.preparing} fraction={percent / 100} />
          <Button label={COMMON_TEXT.cancel} variant="secondary" onPress={cancel} />
        </Sheet>
      ),
  };
}

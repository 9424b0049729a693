import { useState } from 'react';

import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import { streamedFile } from '@/lib/files/streamedFile';
import { copyPrivately } from '@/lib/sharing/clipboard';
import { offerPdf } from '@/lib/sharing/offerPdf';
import { shareFile } from '@/lib/sharing/shareFile';
import {
  exportCsv,
  exportIcs,
  exportLongImage,
  exportMarkdown,
  exportPdf,
  exportZip,
  markdownToCopy,
  type LongImage,
  type PdfPart,
  type ZipFile,
} from '@/stores/data/exportActions';
import type { ExportResult } from '@/stores/data/exportSource';
import { showToast } from '@/stores/toastStore';

import { useRefusalHandler } from '../shell/useRefusalHandler';

export type ExportKind = 'markdown' | 'copy' | 'ics' | 'csv' | 'pdf' | 'image' | 'zip';

interface Exports {
  running: { kind: ExportKind; share: number } | null;
  start(kind: ExportKind): void;
  /** An export that comes in several files, which the user takes one at a time. */
  series: { parts: PdfPart[] } | LongImage | null;
  closeSeries(): void;
}

export async function offerPart({ html, name }: PdfPart): Promise<void> {
  await offerPdf(await html(), name);
}

async function offerZip({ name, fill }: ZipFile): Promise<void> {
  const mimeType = 'application/zip';
  await shareFile({ name, mimeType, uri: await streamedFile(mimeType, fill) });
}

export function useExports(): Exports {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const [running, setRunning] = useState<Exports['running']>(null);
  const [series, setSeries] = useState<Exports['series']>(null);
  const [, run] = useBusy();

  async function deliver<T>(made: ExportResult<T>, hand: (value: T) => unknown): Promise<void> {
    if (made.ok) await hand(made.value);
    else if (made.refusal.code === 'needs-pro') report({ code: 'needs-pro' });
    else showToast(t(`data.export.refusals.${made.refusal.code}`), 'problem');
  }

  async function make(kind: ExportKind): Promise<void> {
    const onProgress = (share: number): void => setRunning({ kind, share });
    onProgress(0);
    switch (kind) {
      case 'markdown':
        return deliver(await exportMarkdown(onProgress), shareFile);
      case 'copy':
        return deliver(await markdownToCopy(onProgress), (text) =>
          copyPrivately(text).then(() => showToast(t('data.export.copied'))),
        );
      case 'ics':
        return deliver(exportIcs(), shareFile);
      case 'csv':
        return deliver(await exportCsv(onProgress), shareFile);
      case 'pdf':
        return deliver(await exportPdf(onProgress), (parts) =>
          parts.length === 1 && parts[0] ? offerPart(parts[0]) : setSeries({ parts }),
        );
      case 'image':
        return deliver(await exportLongImage(onProgress), setSeries);
      case 'zip':
        return deliver(await exportZip(onProgress), offerZip);
    }
  }

  function start(kind: ExportKind): void {
    run(() =>
      make(kind)
        .catch(() => showToast(t('data.export.refusals.failed'), 'problem'))
        .finally(() => setRunning(null)),
    );
  }

  return { running, start, series, closeSeries: () => setSeries(null) };
}

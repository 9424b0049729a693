import { loadSources, type FileFault, type ImportFile } from '@journal/formats/import';
import { yieldToUi } from '@journal/storage';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ErrorText, MenuGroup, MenuRow } from '@/components/ui';
import { useDoubtfulDate } from '@/hooks/useDoubtfulDate';
import { useToday } from '@/hooks/useToday';
import { fileFaultWords } from '@/i18n/importWords';
import { useI18n } from '@/i18n/useI18n';
import { withPickedFiles } from '@/lib/files/pickFile';
import { shareFile } from '@/lib/sharing/shareFile';
import { sampleImportFile } from '@/stores/data/exportActions';
import { usePalette } from '@/theme';

import ImportSheet from './ImportSheet';
import { readPickedFile, type PickedFile } from './useImportFiles';
import DateCheckSheet from '../cycle/DateCheckSheet';

/** A single file's fault that no choice in the preview could clear. */
function finalFault([first, second]: PickedFile[]): FileFault | undefined {
  const file = second ? undefined : first?.parsed.files[0];
  return file?.layout && file.fault?.code !== 'empty' ? undefined : file?.fault;
}

export default function ImportSection(): ReactNode {
  const { t } = useI18n();
  const palette = usePalette();
  const today = useToday();
  const doubtfulDate = useDoubtfulDate();
  const [picked, setPicked] = useState<PickedFile[] | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const close = (): void => setPicked(null);

  // Busy only once the files have come: some browsers never say that the picker was cancelled.
  async function read(files: ImportFile[]): Promise<void> {
    setBusy(true);
    const sources = await loadSources(files);
    if (!sources.ok) return setError(fileFaultWords(sources.refusal));
    const readFiles: PickedFile[] = [];
    for (const index of sources.value.keys()) {
      await yieldToUi();
      readFiles.push(readPickedFile(sources.value, index, today));
    }
    const fault = finalFault(readFiles);
    if (fault) setError(fileFaultWords(fault));
    else setPicked(readFiles);
  }

  function pick(): void {
    setError(null);
    withPickedFiles(read)
      .catch(() => setError(t('data.import.unreadable')))
      .finally(() => setBusy(false));
  }

  function offerSample(): void {
    shareFile(sampleImportFile()).catch(() => setError(t('data.export.refusals.failed')));
  }

  return (
    <View className="gap-3">
      <ErrorText message={error} />
      <MenuGroup title={t('data.import.heading')} footnote={t('data.import.note')}>
        <MenuRow
          icon="download-outline"
          tone="action"
          label={t('data.import.pick')}
          trailing={busy ? <ActivityIndicator aria-hidden color={palette.action} /> : undefined}
          onPress={() => busy || pick()}
        />
        <MenuRow icon="document-outline" label={t('data.import.sample')} onPress={offerSample} />
      </MenuGroup>
      {picked &&
        (doubtfulDate ? <DateCheckSheet onClose={close} /> : <ImportSheet picked={picked} onClose={close} />)}
    </View>
  );
}

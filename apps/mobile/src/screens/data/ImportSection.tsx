import { readImport, type ParsedImport } from '@journal/formats/import';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ErrorText, MenuGroup, MenuRow } from '@/components/ui';
import { fileFaultWords } from '@/i18n/importWords';
import { useI18n } from '@/i18n/useI18n';
import { withPickedFile } from '@/lib/files/pickFile';
import { shareFile } from '@/lib/sharing/shareFile';
import { sampleImportFile } from '@/stores/data/exportActions';
import { usePalette } from '@/theme';

import ImportSheet from './ImportSheet';

export default function ImportSection(): ReactNode {
  const { t } = useI18n();
  const palette = usePalette();
  const [parsed, setParsed] = useState<ParsedImport | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  // Busy only once a file has come: some browsers never say that the picker was cancelled.
  async function pick(): Promise<void> {
    setError(null);
    try {
      const read = await withPickedFile((file) => {
        setBusy(true);
        return readImport(file);
      });
      if (read?.ok) setParsed(read.value);
      else if (read) setError(fileFaultWords(read.refusal));
    } catch {
      setError(t('data.import.unreadable'));
    } finally {
      setBusy(false);
    }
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
          onPress={() => busy || void pick()}
        />
        <MenuRow icon="document-outline" label={t('data.import.sample')} onPress={offerSample} />
      </MenuGroup>
      {parsed && <ImportSheet parsed={parsed} onClose={() => setParsed(null)} />}
    </View>
  );
}

import { needsAnswer, type Choices, type FileSummary } from '@journal/formats/import';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import FileChoices from './FileChoices';
import PreviewRow from './PreviewRow';
import RowList from './RowList';

interface ImportFilesProps {
  files: FileSummary[];
  onChoose(file: number, choices: Choices): void;
}

const needsAttention = (file: FileSummary): boolean => needsAnswer(file) || file.fault !== undefined;

/** One file's choices, or a row for each of several. Those that needed attention at the start come first. */
export default function ImportFiles({ files, onChoose }: ImportFilesProps): ReactNode {
  const { t } = useI18n();
  const [order] = useState(() => {
    const rank = files.map((file) => Number(needsAttention(file)) + Number(needsAnswer(file)));
    return files.map((_, index) => index).sort((a, b) => (rank[b] ?? 0) - (rank[a] ?? 0));
  });
  const [open, setOpen] = useState(() => order.find((index) => files[index] && needsAttention(files[index])));
  const [only] = files;
  if (only && files.length === 1)
    return <FileChoices file={only} onChoose={(choices) => onChoose(0, choices)} />;

  function stateOf(file: FileSummary): string {
    if (needsAnswer(file)) return t('data.import.needsAnswer');
    return file.fault ? t('data.import.notRead') : t('data.import.decisions', { count: file.decisions });
  }

  function draw(index: number): ReactNode {
    const file = files[index];
    if (!file) return null;
    return (
      <>
        <PreviewRow
          title={file.name}
          detail={stateOf(file)}
          expanded={open === index}
          onPress={() => setOpen(open === index ? undefined : index)}
        />
        {open === index && (
          <View className="gap-3 px-3 pb-3">
            <FileChoices file={file} onChoose={(choices) => onChoose(index, choices)} />
          </View>
        )}
      </>
    );
  }

  return <RowList heading={t('data.import.files', { count: files.length })} rows={order} draw={draw} />;
}

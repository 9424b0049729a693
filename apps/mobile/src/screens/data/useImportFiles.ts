import {
  joinImports,
  readSource,
  type Choices,
  type ImportSource,
  type ParsedImport,
} from '@journal/formats/import';
import { useMemo, useState } from 'react';

import { useToday } from '@/hooks/useToday';

export interface PickedFile {
  source: ImportSource;
  choices: Choices;
  parsed: ParsedImport;
}

export function readPickedFile(
  sources: ImportSource[],
  file: number,
  today: string,
  choices: Choices = {},
): PickedFile {
  const source = sources[file] as ImportSource;
  const parsed = readSource(source, { ...choices, file, today, amongOthers: sources.length > 1 });
  return { source, choices, parsed };
}

/** All the picked files as one import. A correction reads only its own file again. */
export function useImportFiles(
  picked: PickedFile[],
): [ParsedImport, (file: number, choices: Choices) => void] {
  const today = useToday();
  const [files, setFiles] = useState(picked);
  const parsed = useMemo(() => joinImports(files.map((file) => file.parsed)), [files]);

  function choose(index: number, choices: Choices): void {
    const sources = files.map(({ source }) => source);
    const changed = readPickedFile(sources, index, today, { ...files[index]?.choices, ...choices });
    setFiles(files.map((file, at) => (at === index ? changed : file)));
  }

  return [parsed, choose];
}

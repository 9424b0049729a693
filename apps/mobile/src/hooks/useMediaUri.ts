import { useEffect, useState } from 'react';

import { disk } from '@/lib/services';

/** Undefined while it is being looked up, and null where the file is missing. */
export function useMediaUri(decisionId: string, file: string): string | null | undefined {
  const [found, setFound] = useState<{ file: string; uri: string | null }>();
  useEffect(() => {
    let current = true;
    void disk.files
      .uri(decisionId, file)
      .catch(() => null)
      .then((uri) => current && setFound({ file, uri }));
    return () => {
      current = false;
    };
  }, [decisionId, file]);
  return found?.file === file ? found.uri : undefined;
}

import { scriptOf } from '@journal/core';
import { useEffect, useState } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { loadedLetterFont, loadLetterFont } from '@/lib/device/letterFonts';

/** The serif for this text's script. Until it has loaded, the words keep the font that they had. */
export function useLetterFont(text: string): string | undefined {
  const script = scriptOf(text, useI18n().language);
  const [family, setFamily] = useState(() => loadedLetterFont(script));

  useEffect(() => {
    let current = true;
    loadLetterFont(script).then(
      (loaded) => current && setFamily(loaded),
      // A letter in the system's font is still a letter.
      () => undefined,
    );
    return () => {
      current = false;
    };
  }, [script]);

  return family;
}

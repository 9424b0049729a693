import { useEffect, useState } from 'react';

export type Parts = typeof import('./parts');

let fetched: Parts | undefined;

export async function fetchParts(): Promise<Parts> {
  return (fetched ??= await import('./parts'));
}

/** Undefined until the script has arrived. Not `lazy`, because React holds a suspended screen back 300 ms. */
export function useParts(): Parts | undefined {
  const [state, setState] = useState<{ parts?: Parts; error?: unknown }>({ parts: fetched });
  useEffect(() => {
    if (state.parts) return;
    fetchParts().then(
      (parts) => setState({ parts }),
      (error: unknown) => setState({ error }),
    );
  }, [state.parts]);
  if (state.error) throw state.error;
  return state.parts;
}

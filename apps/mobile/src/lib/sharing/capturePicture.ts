import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

// The package offers its source in place of its types, and that source fails a strict type check.
interface ViewShot {
  captureRef(
    view: RefObject<HostInstance | null>,
    options: { format: 'png'; result: 'tmpfile' },
  ): Promise<string>;
}

/**
 * Draws a view into a temporary PNG and gives its address. The view needs `collapsable={false}`, and its
 * pictures must have loaded.
 */
export async function capturePicture(view: RefObject<HostInstance | null>): Promise<string> {
  const { captureRef } = (await import('react-native-view-shot' as string)) as ViewShot;
  const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS answers with a bare path.
  return file.startsWith('/') ? `file://${file}` : file;
}

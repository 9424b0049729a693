import { printToFileAsync } from 'expo-print';

import { shareFile } from './shareFile';

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const A4 = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 51, left: 51 } };

export async function offerPdf(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  await shareFile({ uri, name, mimeType: 'application/pdf' });
}

import type { SharedFile } from './sharedFile';

/** The browser reads the address some time after the click. */
const DOWNLOAD_START_MS = 60_000;

function addressOf(shared: SharedFile): string {
  if ('uri' in shared) return shared.uri;
  const content = 'text' in shared ? shared.text : (shared.bytes as Uint8Array<ArrayBuffer>);
  return URL.createObjectURL(new Blob([content], { type: shared.mimeType }));
}

/** Starts a download. The page cannot tell whether the user kept it. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const link = Object.assign(document.createElement('a'), { href: addressOf(shared), download: shared.name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** A download leaves no copy with the app. */
export async function sweepSharedFiles(): Promise<void> {}

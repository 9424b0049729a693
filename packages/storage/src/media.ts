import type { MediaFile } from '@journal/core';

import type { PrivateFiles } from './ports';

/** Moves a temporary file into the decision's folder, and rejects unless it arrived with something in it. */
export async function storeMedia(
  files: PrivateFiles,
  decisionId: string,
  file: string,
  temporaryUri: string,
): Promise<MediaFile> {
  await files.adopt(decisionId, file, temporaryUri);
  const bytes = await files.size(decisionId, file);
  if (!bytes) throw new Error('The stored file is empty');
  return { file, bytes };
}

/** The files that are absent, or not the size that they were stored with. */
export async function missingMedia<M extends MediaFile>(
  files: PrivateFiles,
  decisionId: string,
  media: readonly M[],
): Promise<M[]> {
  const sizes = await Promise.all(media.map(({ file }) => files.size(decisionId, file)));
  return media.filter(({ bytes }, index) => sizes[index] !== bytes);
}

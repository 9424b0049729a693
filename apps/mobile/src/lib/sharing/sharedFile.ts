/** `uri` must be a temporary file: sharing takes it away. */
export type SharedFile = { name: string; mimeType: string } & (
  { uri: string } | { text: string } | { bytes: Uint8Array }
);

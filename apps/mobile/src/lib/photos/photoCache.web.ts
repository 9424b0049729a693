export function discardPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}

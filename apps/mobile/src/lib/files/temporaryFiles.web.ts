export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A page's temporary files end with the page. */
export function discardPictureCaches(): void {}

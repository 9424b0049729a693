/** The address is a blob's, so nothing goes over the network. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  try {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  } finally {
    URL.revokeObjectURL(uri);
  }
}

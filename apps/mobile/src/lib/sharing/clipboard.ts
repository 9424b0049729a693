import { setStringAsync } from 'expo-clipboard';

/** Keeps the text off the user's other devices, and out of the keyboard's suggestions. */
export async function copyPrivately(text: string): Promise<void> {
  const copied = await setStringAsync(text, { ios: { localOnly: true }, android: { isSensitive: true } });
  if (!copied) throw new Error('The clipboard refused the text');
}

import type { WritingScript } from '@journal/core';
import { isLoaded, loadAsync } from 'expo-font';

const FONTS: Record<WritingScript, { family: string; asset: number }> = {
  latin: { family: 'Lora', asset: require('../../../assets/fonts/Lora.ttf') },
  simplified: { family: 'NotoSerifSC', asset: require('../../../assets/fonts/NotoSerifSC.ttf') },
  traditional: { family: 'NotoSerifTC', asset: require('../../../assets/fonts/NotoSerifTC.ttf') },
};

export function loadedLetterFont(script: WritingScript): string | undefined {
  const { family } = FONTS[script];
  return isLoaded(family) ? family : undefined;
}

export async function loadLetterFont(script: WritingScript): Promise<string> {
  const { family, asset } = FONTS[script];
  await loadAsync(family, asset);
  return family;
}

import { hasChinese, limitEdit, looksLikeSpelling } from '@journal/core';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { watchComposition } from '@/lib/device/composition';

interface LimitedText {
  ref: RefObject<HostInstance | null>;
  value: string;
  onChangeText(typed: string): void;
  onBlur(): void;
}

/**
 * Props for a text input that stops at `limit`. `onChange` only ever gets text that fits, while the box goes on
 * showing what an input method is composing, because rewriting that would break it off.
 */
export function useLimitedText(text: string, limit: number, onChange: (text: string) => void): LimitedText {
  const { language } = useI18n();
  const ref = useRef<HostInstance>(null);
  const composing = useRef(false);
  const [unsettled, setUnsettled] = useState<string | null>(null);

  useEffect(() => {
    if (!ref.current) return undefined;
    return watchComposition?.(ref.current, (active) => {
      composing.current = active;
      if (!active) setUnsettled(null);
    });
  }, []);

  function isComposing(typed: string): boolean {
    if (watchComposition) return composing.current;
    return (language !== 'en' || hasChinese(typed)) && looksLikeSpelling(text, typed);
  }

  function onChangeText(typed: string): void {
    const kept = limitEdit(text, typed, limit).text;
    setUnsettled(kept !== typed && isComposing(typed) ? typed : null);
    if (kept !== text) onChange(kept);
  }

  return { ref, value: unsettled ?? text, onChangeText, onBlur: () => setUnsettled(null) };
}

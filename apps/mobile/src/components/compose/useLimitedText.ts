import { hasChinese, limitEdit, looksLikeSpelling, type LimitedEdit } from '@journal/core';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { placeCaret } from '@/lib/device/caret';
import { watchComposition } from '@/lib/device/composition';

type Overflow = NonNullable<LimitedEdit['overflow']>;

interface LimitOptions {
  text: string;
  limit: number;
  /** Only ever gets text that fits. */
  onChange(text: string): void;
  /** How many characters have been left out since the last edit that fitted. */
  onOverflow(characters: number): void;
}

interface LimitedText {
  ref: RefObject<HostInstance | null>;
  value: string;
  onChangeText(typed: string): void;
  onSelectionChange(event: { nativeEvent: { selection: { start: number } } }): void;
  onBlur(): void;
}

/**
 * Props for a text input that stops at `limit`. The box goes on showing what an input method is composing, because
 * rewriting that would break it off.
 */
export function useLimitedText({ text, limit, onChange, onOverflow }: LimitOptions): LimitedText {
  const { language } = useI18n();
  const ref = useRef<HostInstance>(null);
  const composing = useRef(false);
  const selectionStart = useRef<number>(undefined);
  const leftOut = useRef(0);
  const [unsettled, setUnsettled] = useState<{ typed: string; overflow: Overflow } | null>(null);
  const [trimmed, setTrimmed] = useState<Overflow | null>(null);

  // Putting the shorter text back moves the caret, so this comes after it.
  useEffect(() => {
    if (trimmed && ref.current) placeCaret(ref.current, trimmed.caret);
  }, [trimmed]);

  function trim(overflow: Overflow): void {
    setUnsettled(null);
    setTrimmed(overflow);
    onOverflow((leftOut.current += overflow.characters));
  }

  function settle(): void {
    if (unsettled) trim(unsettled.overflow);
  }

  const onComposing = useEffectEvent((active: boolean) => {
    composing.current = active;
    if (!active) settle();
  });
  useEffect(() => {
    if (!ref.current) return undefined;
    return watchComposition?.(ref.current, (active) => onComposing(active));
  }, []);

  function isComposing(typed: string): boolean {
    if (watchComposition) return composing.current;
    return (language !== 'en' || hasChinese(typed)) && looksLikeSpelling(text, typed);
  }

  function onChangeText(typed: string): void {
    const { text: kept, overflow } = limitEdit(text, typed, limit, selectionStart.current);
    if (kept !== text) {
      leftOut.current = 0;
      onChange(kept);
    }
    if (!overflow) setUnsettled(null);
    else if (isComposing(typed)) setUnsettled({ typed, overflow });
    else trim(overflow);
  }

  return {
    ref,
    value: unsettled?.typed ?? text,
    onChangeText,
    onSelectionChange: ({ nativeEvent }) => void (selectionStart.current = nativeEvent.selection.start),
    onBlur: settle,
  };
}

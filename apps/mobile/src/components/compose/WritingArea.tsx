import { countCharacters } from '@journal/core';
import { useEffect, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { LETTER_TYPE } from '@/components/letter';
import { caretColors, Icon, Text, Touchable } from '@/components/ui';
import { useLetterFont } from '@/hooks/useLetterFont';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { cn } from '@/theme';
import type { Paper } from '@/theme/skins';

import { useLimitedText } from './useLimitedText';

const PROMPTS = ['greeting', 'wrong', 'afraid', 'givingUp', 'today', 'kind'] as const;

interface WritingAreaProps {
  text: string;
  limit: number;
  paper: Paper;
  onChange: (text: string) => void;
}

/** A prompt is only ever the blank page's placeholder, so it uses no characters. */
export default function WritingArea({ text, limit, paper, onChange }: WritingAreaProps): ReactNode {
  const { t } = useI18n();
  const { ref, ...input } = useLimitedText(text, limit, onChange);
  const [turn, setTurn] = useState(0);
  const promptAt = (index: number): string =>
    t(`compose.prompts.${PROMPTS[index % PROMPTS.length] ?? 'greeting'}`);
  // With the greeting counted in, a Chinese interface never changes font under half-spelt pinyin.
  const fontFamily = useLetterFont(promptAt(0) + text);
  const count = countCharacters(text);
  const full = count >= limit;

  useEffect(() => {
    if (full) announce(t('compose.full', { limit }));
  }, [full, limit, t]);

  function handleNextPrompt(): void {
    setTurn(turn + 1);
    announce(promptAt(turn + 1));
  }

  return (
    <View className="grow">
      <TextInput
        {...input}
        ref={ref as never}
        multiline
        scrollEnabled={false}
        aria-label={t('compose.yourLetter')}
        placeholder={promptAt(turn)}
        placeholderTextColor={paper.faded}
        {...caretColors(paper.accent)}
        maxFontSizeMultiplier={2}
        textAlignVertical="top"
        className={cn(
          LETTER_TYPE,
          'min-h-40 w-full grow p-0 web:field-sizing-content web:resize-none web:outline-none',
        )}
        style={{ color: paper.ink, fontFamily }}
      />
      <View className="-mb-3 min-h-11 flex-row flex-wrap content-center items-center gap-x-3">
        {text === '' && (
          <Touchable onPress={handleNextPrompt} className="min-h-11 max-w-full flex-row items-center gap-1.5">
            <Icon name="bulb-outline" size={16} tint={paper.accent} />
            <Text variant="label" className="shrink font-medium" style={{ color: paper.accent }}>
              {t(turn === 0 ? 'compose.prompt' : 'compose.anotherPrompt')}
            </Text>
          </Touchable>
        )}
        <Text
          variant="meta"
          accessibilityLabel={t('compose.counted', { used: count, limit })}
          className={cn('ml-auto tabular-nums', full && 'font-semibold')}
          style={{ color: full ? paper.accent : paper.faded }}
        >
          {count}/{limit}
        </Text>
      </View>
    </View>
  );
}

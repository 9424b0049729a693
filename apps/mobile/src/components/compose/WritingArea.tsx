import { countCharacters } from '@journal/core';
import { useEffect, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { LETTER_TYPE, PaperAction } from '@/components/letter';
import { caretColors, Text } from '@/components/ui';
import { useLetterFont } from '@/hooks/useLetterFont';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { cn } from '@/theme';
import type { Paper } from '@/theme/skins';

import { useLimitedText } from './useLimitedText';

interface WritingAreaProps {
  text: string;
  limit: number;
  /** Offered one at a time, on request. They are hints, and never become the letter's words. */
  prompts: readonly string[];
  paper: Paper;
  onChange: (text: string) => void;
  onOverflow: (characters: number) => void;
}

export default function WritingArea({ prompts, paper, ...limited }: WritingAreaProps): ReactNode {
  const { t } = useI18n();
  const { text, limit } = limited;
  const { ref, ...input } = useLimitedText(limited);
  const [turn, setTurn] = useState(-1);
  const prompt = prompts[turn];
  const greeting = t('compose.greeting');
  // With the greeting counted in, a Chinese interface never changes font under half-spelt pinyin.
  const fontFamily = useLetterFont(greeting + text);
  const count = countCharacters(text);
  const full = count >= limit;

  useEffect(() => {
    if (full) announce(t('compose.full', { limit }));
  }, [full, limit, t]);

  function handleNextPrompt(): void {
    const next = (turn + 1) % prompts.length;
    setTurn(next);
    announce(prompts[next] ?? '');
  }

  return (
    <View className="grow">
      <TextInput
        {...input}
        ref={ref as never}
        multiline
        scrollEnabled={false}
        aria-label={t('compose.yourLetter')}
        placeholder={prompt ?? greeting}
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
      {/* The first keystroke hides the placeholder, while its question is still being answered. */}
      {prompt !== undefined && text !== '' && (
        <Text variant="meta" className="pt-3" style={{ color: paper.faded }}>
          {prompt}
        </Text>
      )}
      <View className="-mb-3 min-h-11 flex-row flex-wrap content-center items-center gap-x-3">
        {(text === '' || prompt !== undefined) && (
          <PaperAction
            icon="bulb-outline"
            label={t(prompt === undefined ? 'compose.prompt' : 'compose.anotherPrompt')}
            paper={paper}
            repeats
            onPress={handleNextPrompt}
          />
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

import { checkLength, LIMITS, type DecisionFields } from '@journal/core';
import { useState, type ReactNode, type Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { LineField } from '@/components/form';
import { Button, IconButton, Text } from '@/components/ui';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useI18n } from '@/i18n/useI18n';

type Options = Pick<DecisionFields, 'options' | 'chosenOption'>;

interface OptionRowsProps extends Options {
  /** Given to the first row that is too long. */
  faultyRef: Ref<HostInstance>;
  onChange: (changes: Partial<Options>) => void;
}

export default function OptionRows({
  options,
  chosenOption,
  faultyRef,
  onChange,
}: OptionRowsProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const [addedRow, setAddedRow] = useState<number>();
  const rows = options.length > 0 ? options : [''];
  const addButton = useFocusOnRemoval(rows.length);
  const refusals = rows.map((text) => checkLength('options', text.trim()));

  function handleAdd(): void {
    setAddedRow(rows.length);
    onChange({ options: [...rows, ''] });
  }

  function handleRemove(row: number): void {
    const chosen = chosenOption === row ? null : chosenOption;
    onChange({
      options: rows.filter((_, other) => other !== row),
      chosenOption: chosen !== null && chosen > row ? chosen - 1 : chosen,
    });
  }

  return (
    <View role="group" aria-label={t('common.fields.options')} className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{t('common.fields.options')}</Text>
        <Text variant="caption" className="shrink">
          {t('decision.form.optionsNote')}
        </Text>
      </View>
      {rows.map((text, row) => {
        const number = row + 1;
        const chosen = row === chosenOption;
        const refusal = refusals[row];
        return (
          <View key={row} className="flex-row items-start">
            <IconButton
              role="checkbox"
              aria-checked={chosen}
              icon={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              color={chosen ? 'action' : 'hint'}
              label={t('decision.form.chooseOption', { number })}
              onPress={() => onChange({ chosenOption: chosen ? null : row })}
              className="-ml-2 mt-0.5"
            />
            <View className="flex-1">
              <LineField
                ref={row === refusals.findIndex(Boolean) ? faultyRef : undefined}
                hideLabel
                label={t('decision.form.option', { number })}
                placeholder={t('decision.form.option', { number })}
                autoFocus={row === addedRow}
                value={text}
                error={refusal && words.refusal(refusal)}
                onChangeText={(typed) =>
                  onChange({ options: rows.map((old, at) => (at === row ? typed : old)) })
                }
              />
            </View>
            {rows.length > 1 && (
              <IconButton
                icon="remove-circle-outline"
                size={22}
                color="hint"
                label={t('decision.form.removeOption', { number })}
                onPress={() => handleRemove(row)}
                className="-mr-2 mt-0.5"
              />
            )}
          </View>
        );
      })}
      {rows.length < LIMITS.options ? (
        <Button
          ref={addButton}
          variant="quiet"
          size="small"
          icon="add"
          label={t('decision.form.addOption')}
          onPress={handleAdd}
          className="-mb-2 max-w-full gap-4 self-start pl-1"
        />
      ) : (
        <Text variant="caption" aria-live="polite">
          {words.refusal({ code: 'too-many-options', limit: LIMITS.options })}
        </Text>
      )}
    </View>
  );
}

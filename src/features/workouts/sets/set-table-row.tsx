import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ErrorMessage } from '@/components/form/error-message';
import { Input } from '@/components/form/input';
import { Icon } from '@/components/icon';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { capitaliseName } from '@/domain/names';
import { formatSet, formatSetWithoutUnits } from '@/domain/training/measure-format';
import { getFieldLabel } from '@/domain/training/set-fields';
import { maskClockDuration } from '@/domain/training/set-input';
import { formatRowName, getRowState, type SetRow } from '@/domain/training/set-rows';
import { useOptimisticValue } from '@/hooks/use-optimistic-value';
import { useProfile } from '@/hooks/use-profile';
import { SetOptionsSheet, type SetOption } from './set-options-sheet';
import { CHECK_ICON_COLORS, useSetRowStyles } from './set-row-styles';
import { columnStyles, useHasLastTimeColumn } from './set-table-layout';
import type { SetRowActions } from './use-set-rows';

const DOUBLE_TAP_INTERVAL_MS = 500;

type Props = { row: SetRow; exerciseName: string; isNext: boolean; actions: SetRowActions };

export function SetTableRow({ row, exerciseName, isNext, actions }: Props) {
  const { values, lastSet } = row;
  const styles = useSetRowStyles();
  const { units } = useProfile();
  const openSheet = useSheet();
  const hasLastTimeColumn = useHasLastTimeColumn();
  // As in every form, errors wait for the first submit: "0" is on the way to "0.5".
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const savedAtRef = useRef(0);
  const storedState = getRowState(row, isNext);
  const [isSaved, showIsSaved] = useOptimisticValue(storedState === 'saved');

  const state = isSaved ? 'saved' : storedState;
  const rowName = formatRowName(row);
  const shownErrors = areErrorsShown ? row.errors : [];
  const lastTimeLabel = lastSet ? `Last time ${formatSet(lastSet, units)}` : 'No earlier set';

  function toggleSaved(): void {
    if (Date.now() - savedAtRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    if (isSaved) return void actions.reopenRow(row);
    setAreErrorsShown(row.errors.length > 0);
    if (row.errors.length > 0) return;

    savedAtRef.current = Date.now();
    Keyboard.dismiss();
    void showIsSaved(true, actions.saveRow(row));
  }

  async function openOptions(): Promise<void> {
    const option = await openSheet<SetOption>((close) => (
      <SetOptionsSheet row={row} exerciseName={exerciseName} onChoose={close} />
    ));
    if (option === 'warmup') await actions.toggleWarmup(row);
    if (option === 'delete') await actions.deleteRow(row);
  }

  return (
    <View style={[styles.row, isSaved && styles.savedRow]}>
      <View style={columnStyles.row}>
        <Touchable
          aria-label={`Options for ${rowName}`}
          onPress={openOptions}
          style={[styles.target, columnStyles.setNumber]}
        >
          <Text
            weight="black"
            color={values.isWarmup ? 'mealAccent' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.table}
          >
            {values.isWarmup ? 'W' : row.setNumber}
          </Text>
        </Touchable>
        {hasLastTimeColumn && (
          <Text
            aria-label={lastTimeLabel}
            variant="bodySmall"
            color="textSecondary"
            align="center"
            style={columnStyles.lastTime}
          >
            {lastSet ? formatSetWithoutUnits(lastSet, units) : '–'}
          </Text>
        )}
        {row.cells.map(({ field, text }) => (
          <Input
            key={field}
            label={`${capitaliseName(rowName)} ${getFieldLabel(field, values.effortType, units).name}`}
            value={text}
            placeholder="–"
            inputMode={field === 'reps' || field === 'durationSec' ? 'numeric' : 'decimal'}
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALES.table}
            isInvalid={shownErrors.some((error) => error.field === field)}
            onChangeText={(typedText) =>
              actions.changeText(row, field, field === 'durationSec' ? maskClockDuration(typedText) : typedText)
            }
            style={[styles.input, styles[`${state}Input`], columnStyles[field]]}
          />
        ))}
        <Touchable
          aria-label={isSaved ? `Undo ${rowName}` : `Save ${rowName}`}
          onPress={toggleSaved}
          style={[styles.target, styles.check, styles[`${state}Check`], columnStyles.check]}
        >
          <Icon icon={Check} size={22} color={CHECK_ICON_COLORS[state]} />
        </Touchable>
      </View>
      {!hasLastTimeColumn && lastSet && (
        <Text variant="caption" color="textSecondary" style={styles.lastTimeLine}>
          {lastTimeLabel}
        </Text>
      )}
      {shownErrors.length > 0 && (
        <View style={styles.errors}>
          {shownErrors.map(({ field, message }) => (
            <ErrorMessage key={field} message={message} />
          ))}
        </View>
      )}
    </View>
  );
}

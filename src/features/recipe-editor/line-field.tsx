import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ErrorMessage } from '@/components/form/error-message';
import { useFieldInputRef } from '@/components/form/field-focus';
import { useFieldContext } from '@/components/form/form-contexts';
import { Input } from '@/components/form/input';
import { MAX_FONT_SCALES } from '@/constants/typography';

type Props = PropsWithChildren<{
  /** What one line becomes, such as "step". */
  itemName: string;
  placeholder: string;
  findError: (text: string) => string | undefined;
  onAdd: (text: string) => void;
}>;

/** A form field that turns its text into rows at a line break, typed or pasted. Invalid text stays in the field. */
export function LineField({ itemName, placeholder, findError, onAdd, children }: Props) {
  const field = useFieldContext<string>();
  const inputRef = useFieldInputRef(field);
  const text = field.state.value;
  const errorMessage = findError(text);

  function addLines(lines: string): void {
    const isValid = !findError(lines);
    if (isValid) onAdd(lines);
    field.handleChange(isValid ? '' : lines);
  }

  function handleChangeText(changedText: string): void {
    if (changedText.includes('\n')) addLines(changedText);
    else field.handleChange(changedText);
  }

  function handleAddPress(): void {
    addLines(text);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {/* A single-line input would join the lines of a pasted list. */}
        <Input
          ref={inputRef}
          label={`New ${itemName}`}
          placeholder={placeholder}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          value={text}
          onChangeText={handleChangeText}
          isInvalid={Boolean(errorMessage)}
          style={styles.input}
        />
        <Button
          label={`Add ${itemName}`}
          icon={Plus}
          isIconOnly
          size="small"
          variant={text === '' ? 'outline' : 'primary'}
          onPress={handleAddPress}
        />
      </View>
      <ErrorMessage message={errorMessage} />
      {!errorMessage && children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: { flex: 1, minHeight: 66, maxHeight: 160, paddingVertical: 12 },
});

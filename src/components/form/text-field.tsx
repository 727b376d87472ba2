import type { StandardSchemaV1Issue } from '@tanstack/react-form';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { focusNextField, useFieldInputRef } from './field-focus';
import { useFieldContext } from './form-contexts';
import { Input, type InputProps } from './input';
import { LabelledField } from './labelled-field';

type Props = Omit<InputProps, 'value' | 'onChangeText' | 'style' | 'ref'> & {
  hint?: string;
  /** Shown while the field's value is null. */
  fallbackText?: string;
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** With `enterKeyHint` "next" the return key moves to the next field, and with "go" it submits the form. */
export function TextField({ hint, fallbackText, isPassword, style, ...props }: Props) {
  const field = useFieldContext<string | null>();
  const inputRef = useFieldInputRef(field);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  // The context erases the error type. Every form validates with a schema, which reports issues.
  const issues = field.state.meta.errors as StandardSchemaV1Issue[];

  function handleReturnKey(): void {
    if (props.enterKeyHint === 'next') focusNextField(inputRef);
    if (props.enterKeyHint === 'go' && !field.form.state.isSubmitting) void field.form.handleSubmit();
  }

  return (
    <LabelledField label={props.label} hint={hint} errorMessage={issues[0]?.message} style={style}>
      <View>
        <Input
          ref={inputRef}
          value={field.state.value ?? fallbackText}
          onChangeText={field.handleChange}
          onBlur={field.handleBlur}
          onSubmitEditing={handleReturnKey}
          submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
          isInvalid={issues.length > 0}
          {...(isPassword && {
            secureTextEntry: !isPasswordShown,
            autoCapitalize: 'none',
            autoCorrect: false,
            style: styles.passwordInput,
          })}
          {...props}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordShown ? EyeOff : Eye}
            label={isPasswordShown ? 'Hide characters' : 'Show characters'}
            color="textSecondary"
            onPress={() => setIsPasswordShown(!isPasswordShown)}
            style={styles.passwordToggle}
          />
        )}
      </View>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  passwordInput: { paddingRight: 48 },
  passwordToggle: { position: 'absolute', right: 2, height: '100%' },
});

import type { AnyFieldApi, AnyFormApi } from '@tanstack/react-form';
import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

type MountedInput = { formId: string; fieldName: string; inputRef: RefObject<TextInput | null> };

const mountedInputs = new Set<MountedInput>();

export function useFieldInputRef(field: AnyFieldApi): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const { formId } = field.form;
  const fieldName = String(field.name);

  useEffect(() => {
    const input = { formId, fieldName, inputRef };
    mountedInputs.add(input);
    return () => void mountedInputs.delete(input);
  }, [formId, fieldName]);

  return inputRef;
}

export function focusFirstInvalidField({ formApi }: { formApi: AnyFormApi }): void {
  const invalidInput = [...mountedInputs].find(
    ({ formId, fieldName }) => formId === formApi.formId && formApi.getFieldMeta(fieldName)?.isValid === false
  );
  invalidInput?.inputRef.current?.focus();
}

export function focusNextField(inputRef: RefObject<TextInput | null>): void {
  const inputs = [...mountedInputs];
  inputs[inputs.findIndex((input) => input.inputRef === inputRef) + 1]?.inputRef.current?.focus();
}

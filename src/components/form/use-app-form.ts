import { createFormHook, revalidateLogic } from '@tanstack/react-form';
import { focusFirstInvalidField } from './field-focus';
import { fieldContext, formContext } from './form-contexts';
import { SubmitButton } from './submit-button';
import { TextField } from './text-field';

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField },
  formComponents: { SubmitButton },
});

/** Validates on the first submit and on every change after it, and focuses the first invalid field. */
export const FORM_BEHAVIOUR = {
  validationLogic: revalidateLogic(),
  canSubmitWhenInvalid: true,
  onSubmitInvalid: focusFirstInvalidField,
};

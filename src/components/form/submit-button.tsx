import { useStore } from '@tanstack/react-form';
import { Button, type ButtonProps } from '@/components/button';
import { useFormContext } from './form-contexts';

export function SubmitButton(props: Omit<ButtonProps, 'onPress'>) {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button {...props} isLoading={isSubmitting} onPress={() => form.handleSubmit()} />;
}

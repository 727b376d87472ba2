import type { PropsWithChildren } from 'react';
import { ErrorMessage } from '@/components/form/error-message';
import { SubmitButton } from '@/components/form/submit-button';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';

type Props = PropsWithChildren<{ introduction: string; submitLabel: string; errorMessage: string | undefined }>;

/** Must be inside `form.AppForm`. `children` are the fields. */
export function AuthFormLayout({ introduction, submitLabel, errorMessage, children }: Props) {
  return (
    <StackScrollView
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <SubmitButton label={submitLabel} />
        </>
      }
    >
      <Text variant="bodyLarge" color="textSecondary" aria-live="polite">
        {introduction}
      </Text>
      {children}
    </StackScrollView>
  );
}

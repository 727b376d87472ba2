import type { PropsWithChildren } from 'react';
import { ErrorMessage } from '@/components/form/error-message';
import { SubmitButton } from '@/components/form/submit-button';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { AuthIntroduction } from './auth-introduction';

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
      <AuthIntroduction text={introduction} />
      {children}
    </StackScrollView>
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { Sheet } from './sheet';
import { useSheet } from './use-sheet';

type Question = { title: string; message: string; confirmLabel: string; cancelLabel: string };

export const DISCARD_CHANGES_QUESTION: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** For what Undo cannot reverse. The returned function resolves to whether the member confirmed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const openSheet = useSheet();
  return async ({ title, message, confirmLabel, cancelLabel }) => {
    const isConfirmed = await openSheet<boolean>((close) => (
      <Sheet
        title={title}
        footer={
          <>
            <Button label={confirmLabel} icon={TriangleAlert} variant="destructive" onPress={() => close(true)} />
            <Button label={cancelLabel} variant="outline" onPress={() => close(false)} />
          </>
        }
      >
        <Text color="textSecondary">{message}</Text>
      </Sheet>
    ));
    return isConfirmed ?? false;
  };
}

import { Sheet, type SheetProps } from './sheet';
import { DISCARD_CHANGES_QUESTION, useConfirm } from './use-confirm';

type Props = Omit<SheetProps, 'onDismissRequest'> & { hasUnsavedChanges: boolean; onClose: () => void };

/** A sheet that asks before it discards what the member entered. */
export function FormSheet({ hasUnsavedChanges, onClose, ...props }: Props) {
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    if (await confirm(DISCARD_CHANGES_QUESTION)) onClose();
  }

  return <Sheet {...props} onDismissRequest={hasUnsavedChanges ? () => void confirmDiscard() : undefined} />;
}

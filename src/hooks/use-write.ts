import { writeRecords, type WriteOperation } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { useAccount } from './use-account';
import { useToast, type Toast } from './use-toast';

type WriteOptions = {
  /** Shows this message in a toast whose Undo restores every record that the operation wrote. */
  undoMessage?: string;
  /** Runs after Undo has restored the records, to restore state that is not stored. */
  onUndo?: () => void;
};

/** Resolves to whether the write was stored. It never rejects: an error is shown in a toast. */
type Write = (operation: WriteOperation, options?: WriteOptions) => Promise<boolean>;

export function useWrite(): Write {
  const { store } = useAccount();
  const showToast = useToast();
  return (operation, options) => writeWithFeedback(store, showToast, operation, options);
}

async function writeWithFeedback(
  store: Store,
  showToast: (toast: Toast) => void,
  operation: WriteOperation,
  { undoMessage, onUndo }: WriteOptions = {}
): Promise<boolean> {
  try {
    const undoOperation = await writeRecords(store, operation);
    if (undoMessage) {
      const undoWrite = async () => {
        if (await writeWithFeedback(store, showToast, undoOperation)) onUndo?.();
      };
      showToast({ message: undoMessage, action: { label: 'Undo', onPress: () => void undoWrite() } });
    }
    return true;
  } catch (error) {
    console.error('SQLite write was rolled back', error);
    showToast({ message: 'That did not save. Check that your phone has free space, then try again.' });
    return false;
  }
}

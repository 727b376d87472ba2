import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { DISCARD_CHANGES_QUESTION, useConfirm } from '@/components/sheets/use-confirm';

/** Asks before the member leaves a screen with an edited form. Sheets use `FormSheet`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirm(DISCARD_CHANGES_QUESTION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

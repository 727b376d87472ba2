import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ListRow } from '@/components/list-row';
import { useSheet } from '@/components/sheets/use-sheet';
import { formatCount } from '@/domain/numbers';
import { useLocalValue } from '@/hooks/use-local-value';
import { FEEDBACK_QUEUE } from './feedback-queue';
import { FeedbackSheet } from './feedback-sheet';

export function FeedbackRow() {
  const openSheet = useSheet();
  const queuedCount = useLocalValue(FEEDBACK_QUEUE)?.length ?? 0;
  return (
    <ListRow
      title="Send feedback"
      subtitle={queuedCount > 0 ? `${formatCount(queuedCount, 'message')} waiting to send` : 'Tell us what you need'}
      icon={MessageCircle}
      onPress={() => openSheet((close) => <FeedbackSheet onClose={close} />)}
    />
  );
}

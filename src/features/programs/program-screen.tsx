import { useLocalSearchParams } from 'expo-router';
import { ProgramView } from './program-view';

export function ProgramScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProgramView programId={id} />;
}

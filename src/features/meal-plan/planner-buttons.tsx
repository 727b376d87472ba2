import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Button, type ButtonProps } from '@/components/button';

export function PlanWeekButton({ size }: Pick<ButtonProps, 'size'>) {
  return <Button label="Plan my week" icon={WandSparkles} size={size} onPress={() => router.navigate('/plan-week')} />;
}

export function RepeatWeekButton({ variant }: Pick<ButtonProps, 'variant'>) {
  return (
    <Button
      label="Repeat last week"
      icon={Repeat}
      variant={variant}
      size="small"
      onPress={() => router.navigate('/plan-week?mode=repeat')}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

type Props = { icon: LucideIcon; size?: number; color?: ColorName; fill?: ColorName };

export function Icon({ icon: Glyph, size = 20, color = 'text', fill }: Props) {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      strokeWidth={2.25}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}

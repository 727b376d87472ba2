import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { Area } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

type Props = {
  icon: LucideIcon;
  /** Tints the card, which is otherwise neutral. */
  area?: Area;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => unknown;
};

/** An inline message that blocks nothing. */
export function NoticeCard({ icon, area, title, message, action, onDismiss }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: area ? colors[`${area}Tint`] : colors.surfaceMuted }]}>
      <Icon icon={icon} size={22} color={area ? `${area}Accent` : 'textSecondary'} />
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.text}>
            <Text weight="bold">{title}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {message}
            </Text>
          </View>
          {onDismiss && (
            <IconButton icon={X} label="Dismiss" color="textSecondary" onPress={onDismiss} style={styles.dismiss} />
          )}
        </View>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 8 },
  header: { flexDirection: 'row' },
  text: { flex: 1 },
  dismiss: { marginTop: -11, alignSelf: 'flex-start', marginRight: -10 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/text';
import { ErrorMessage } from './error-message';

type Props = PropsWithChildren<{ label: string; hint?: string; errorMessage?: string; style?: StyleProp<ViewStyle> }>;

/** Puts a label above any control, and its hint or error beneath. */
export function LabelledField({ label, hint, errorMessage, style, children }: Props) {
  return (
    <View style={[styles.field, style]}>
      <Text weight="bold">{label}</Text>
      {children}
      <ErrorMessage message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <Text variant="bodySmall" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

import { Text } from '@/components/text';

export function MedicalNote() {
  return (
    <Text variant="bodySmall" color="textSecondary" align="center">
      Evenweek is wellness planning, not medical advice.
    </Text>
  );
}

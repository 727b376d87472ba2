import { ListCard } from '@/components/card';
import { ChipSelect } from '@/components/chip-select';
import { ListRow } from '@/components/list-row';
import { buildOptions } from '@/components/options';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { CsvOptions } from '@/domain/workout-import/csv-format';
import type { ImportPreview } from './import-preview';

const WEIGHT_OPTIONS = buildOptions(['kg', 'lb'], { kg: 'kg', lb: 'lb' });
const DISTANCE_OPTIONS = buildOptions(['km', 'mi'], { km: 'km', mi: 'mi' });

type Props = { preview: ImportPreview; onChange: (options: Partial<CsvOptions>) => unknown };

export function UnitsSection({ preview, onChange }: Props) {
  const { options } = preview.source;
  return (
    <Section title="Which units did you use?">
      <Text variant="bodySmall" color="textSecondary">
        The file does not say.
      </Text>
      <ListCard>
        {preview.needsWeightUnit && (
          <ListRow
            title="Weight"
            trailing={
              <ChipSelect
                label="Weight unit"
                options={WEIGHT_OPTIONS}
                value={options.weightUnit}
                onChange={(weightUnit) => onChange({ weightUnit })}
              />
            }
          />
        )}
        {preview.needsDistanceUnit && (
          <ListRow
            title="Distance"
            trailing={
              <ChipSelect
                label="Distance unit"
                options={DISTANCE_OPTIONS}
                value={options.distanceUnit}
                onChange={(distanceUnit) => onChange({ distanceUnit })}
              />
            }
          />
        )}
      </ListCard>
    </Section>
  );
}

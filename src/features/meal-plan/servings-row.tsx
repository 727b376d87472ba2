import { ListRow } from '@/components/list-row';
import { Stepper } from '@/components/stepper';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/limits';

type Props = { title: string; value: number; onChange: (servings: number) => void };

export function ServingsRow({ title, value, onChange }: Props) {
  const stepper = <Stepper label="servings" value={value} min={MIN_SERVINGS} max={MAX_SERVINGS} onChange={onChange} />;
  return <ListRow title={title} trailing={stepper} />;
}

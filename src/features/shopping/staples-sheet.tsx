import { useState } from 'react';
import { Button } from '@/components/button';
import { ChipMultiSelect } from '@/components/chip-select';
import { Sheet } from '@/components/sheets/sheet';
import { keepLinesInPantry } from '@/database/repositories/shopping-items';
import type { LocalDate } from '@/domain/dates';
import { capitaliseName } from '@/domain/names';
import { formatCount } from '@/domain/numbers';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';
import { useWrite } from '@/hooks/use-write';

type Props = { weekStart: LocalDate; staples: ShoppingLine[]; onClose: () => void };

export function StaplesSheet({ weekStart, staples, onClose }: Props) {
  const write = useWrite();
  const [selectedLines, setSelectedLines] = useState<ShoppingLine[]>([]);
  const options = staples.map((line) => ({ value: line, label: capitaliseName(line.name) }));

  async function saveSelection(): Promise<void> {
    const undoMessage = `${formatCount(selectedLines.length, 'item')} added to the pantry`;
    if (await write((writer) => keepLinesInPantry(writer, weekStart, selectedLines), { undoMessage })) onClose();
  }

  return (
    <Sheet
      title="Already have these?"
      subtitle="What you pick stays off every list until you remove it from your pantry."
      footer={<Button label="Add to pantry" disabled={selectedLines.length === 0} onPress={saveSelection} />}
    >
      <ChipMultiSelect label="What you have" options={options} value={selectedLines} onChange={setSelectedLines} />
    </Sheet>
  );
}

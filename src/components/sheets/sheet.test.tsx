import { act } from '@testing-library/react-native';
import { Button } from '@/components/button';
import { pressButton } from '@test/press-button';
import { renderScreen } from '@test/render-screen';
import { Sheet } from './sheet';
import { useSheet } from './use-sheet';

function SheetOpener({ onResult }: { onResult: (result?: string) => void }) {
  const openSheet = useSheet();
  const openChoices = () =>
    openSheet<string>((close) => (
      <Sheet title="Meal">
        <Button label="Lunch" onPress={() => close('lunch')} />
      </Sheet>
    ));
  return <Button label="Open" onPress={() => void openChoices().then(onResult)} />;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('delivers its result although True Sheet reports no dismissal', async () => {
  const onResult = jest.fn();
  await renderScreen(<SheetOpener onResult={onResult} />);
  await pressButton('Open');

  await pressButton('Lunch');
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(onResult).toHaveBeenCalledWith('lunch');
});

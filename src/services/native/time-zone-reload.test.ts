import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { reloadOnTimeZoneChange } from './time-zone-reload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const defaultOptions = new Intl.DateTimeFormat().resolvedOptions();

function setSystemTimeZone(timeZone: string) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ ...defaultOptions, timeZone });
}

function enterForeground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemTimeZone('Europe/London');
  reloadOnTimeZoneChange();
});

it('reloads when the app returns in another time zone', () => {
  setSystemTimeZone('America/New_York');

  enterForeground();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload when the app returns in the same time zone', () => {
  enterForeground();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

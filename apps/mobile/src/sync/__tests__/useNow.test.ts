import { renderHook } from '@testing-library/react-native';

import { advanceTime } from '../../../testSupport/interactions';
import { useTodayIn } from '../useNow';

beforeEach(() => jest.setSystemTime(new Date('2027-03-11T22:50:00Z')));

test("today's date does not render its component each minute", async () => {
  const useOsloDate = jest.fn(() => useTodayIn('Europe/Oslo'));
  renderHook(useOsloDate);

  await advanceTime(9 * 60_000);

  expect(useOsloDate).toHaveBeenCalledTimes(1);
});

test("today's date changes at midnight in its time zone", async () => {
  const { result } = renderHook(() => useTodayIn('Europe/Oslo'));

  await advanceTime(10 * 60_000);

  expect(result.current).toBe('2027-03-12');
});

import { act, render } from '@testing-library/react-native';

import { NativePager } from '../native-pager';

const mockPager = { setPage: jest.fn(), onPageSelected: null };

jest.mock('react-native-pager-view', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return function PagerView({ ref, onPageSelected }) {
    useImperativeHandle(ref, () => Object.assign(mockPager, { onPageSelected }));
    return null;
  };
});

const onPageIndexChange = jest.fn();

function createPager(pageIndex) {
  return (
    <NativePager pageIndex={pageIndex} onPageIndexChange={onPageIndexChange}>
      {[]}
    </NativePager>
  );
}

beforeEach(() => jest.clearAllMocks());

test('a change of pageIndex moves the native view', async () => {
  const { rerender } = await render(createPager(0));

  await rerender(createPager(1));

  expect(mockPager.setPage.mock.calls).toEqual([[1]]);
});

test('a first pageIndex above 0 moves the native view', async () => {
  await render(createPager(2));

  expect(mockPager.setPage.mock.calls).toEqual([[2]]);
});

test('a swipe is reported and not sent back to the native view', async () => {
  const { rerender } = await render(createPager(0));

  await act(async () => mockPager.onPageSelected({ nativeEvent: { position: 1 } }));
  await rerender(createPager(1));

  expect(onPageIndexChange).toHaveBeenCalledWith(1);
  expect(mockPager.setPage).not.toHaveBeenCalled();
});

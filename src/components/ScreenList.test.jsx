import { act, render, screen } from '@testing-library/react-native';
import { Suspense, use, useDeferredValue } from 'react';
import { Text } from 'react-native';
import { ScreenList } from './ScreenList.jsx';

const LONG_DATA = ['a', 'b', 'c'];
const SHORT_DATA = ['a'];
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 100 } } };
const PENDING_PROMISE = new Promise(() => {});

const List = ({ data }) => (
  <ScreenList
    data={data}
    keyExtractor={item => item}
    renderItem={({ item }) => <Text testID="row">{item.toUpperCase()}</Text>}
  />
);

const CommitBlocker = ({ isBlocking }) => (isBlocking ? use(PENDING_PROMISE) : null);

/** Renders any `data` other than `initialData` in a deferred render that React never commits. */
function DeferredList({ initialData, data }) {
  const deferredData = useDeferredValue(data);
  return (
    <Suspense>
      <List data={deferredData} />
      <CommitBlocker isBlocking={deferredData !== initialData} />
    </Suspense>
  );
}

const getRowTexts = () => screen.getAllByTestId('row').map(row => row.props.children);
const rerenderAndFlush = element => act(async () => screen.rerender(element));

/** FlashList completes its first layout in a timer. */
async function renderAndLayOut(element) {
  render(element);
  await act(async () => jest.runOnlyPendingTimers());
}

function getCellLayoutHandler(rowText) {
  let element = screen.getByText(rowText);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('renders updated data', async () => {
  await renderAndLayOut(<List data={SHORT_DATA} />);
  await rerenderAndFlush(<List data={LONG_DATA} />);
  expect(getRowTexts()).toEqual(['A', 'B', 'C']);
});

test('ignores a late layout event from a removed cell', async () => {
  await renderAndLayOut(<List data={LONG_DATA} />);
  const handleLayout = getCellLayoutHandler('C');
  await rerenderAndFlush(<List data={SHORT_DATA} />);
  act(() => handleLayout(LAYOUT_EVENT));
  expect(getRowTexts()).toEqual(['A']);
});

test('accepts a late layout event from a cell that moved to a lower index', async () => {
  await renderAndLayOut(<List data={LONG_DATA} />);
  const handleLayout = getCellLayoutHandler('C');
  await rerenderAndFlush(<List data={['c']} />);
  act(() => handleLayout(LAYOUT_EVENT));
  expect(getRowTexts()).toEqual(['C']);
});

test('accepts a layout event during an uncommitted render of shorter data', async () => {
  await renderAndLayOut(<DeferredList initialData={LONG_DATA} data={LONG_DATA} />);
  await rerenderAndFlush(<DeferredList initialData={LONG_DATA} data={SHORT_DATA} />);
  act(() => getCellLayoutHandler('C')(LAYOUT_EVENT));
  expect(getRowTexts()).toEqual(['A', 'B', 'C']);
});

test('re-renders the committed rows during an uncommitted render of longer data', async () => {
  await renderAndLayOut(<DeferredList initialData={SHORT_DATA} data={SHORT_DATA} />);
  await rerenderAndFlush(<DeferredList initialData={SHORT_DATA} data={LONG_DATA} />);
  await rerenderAndFlush(<DeferredList initialData={SHORT_DATA} data={LONG_DATA} />);
  expect(getRowTexts()).toEqual(['A']);
});

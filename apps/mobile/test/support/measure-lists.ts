import { act, screen } from '@testing-library/react-native';
import { advanceTimers } from './advance-timers';

const LIST_SIZE = { width: 390, height: 2000 };
const ROW_SIZE = { width: 390, height: 80 };
const LIST_SETTLE_TIME_MS = 500;

function emitLayout(element, size) {
  act(() => element.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...size } } }));
}

function findMeasuredViews(root, type) {
  return root.findAll((element) => element.type === type && element.props.onLayout);
}

/** Rows that are smaller than the list's estimate make it render further ones. */
function measureRows(list) {
  const rows = findMeasuredViews(list, 'View');
  for (const row of rows) emitLayout(row, ROW_SIZE);
  if (findMeasuredViews(list, 'View').length > rows.length) measureRows(list);
}

/** LegendList renders rows and accepts presses only after it and its rows have been measured. */
export async function measureLists() {
  for (const list of findMeasuredViews(screen.root, 'RCTScrollView')) {
    emitLayout(list, LIST_SIZE);
    await advanceTimers(0);
    measureRows(list);
  }
  await advanceTimers(LIST_SETTLE_TIME_MS);
}

/** Scrolls the screen's only list to the offset `y`. */
export async function scrollList(y) {
  const [list] = findMeasuredViews(screen.root, 'RCTScrollView');
  const contentSize = { ...LIST_SIZE, height: y + 2 * LIST_SIZE.height };
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: LIST_SIZE };
  act(() => list.props.onScroll({ nativeEvent }));
  await measureLists();
}

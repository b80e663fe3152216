import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab } from './testDevice';

type Element = ReturnType<typeof screen.getByTestId>;

/** Presses an element, and lets the promises that it starts settle. */
export async function press(element: Element): Promise<void> {
  await act(async () => fireEvent.press(element));
}

export async function searchFor(query: string): Promise<void> {
  await openTab('Search');
  const field = await screen.findByTestId('search-field');
  await act(async () => fireEvent.changeText(field, query));
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element: Element): number {
  return element.props.index ?? getListIndex(element.parent!);
}

/** Returns the names in the focused screen's building rows, from top to bottom. */
export function listRowNames(): string[] {
  return screen
    .queryAllByTestId(/^building-row-/)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

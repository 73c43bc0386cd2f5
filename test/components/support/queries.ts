import { screen, within } from '@testing-library/react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

/** Returns a student's dashboard card, roster row or summary row. */
export function getStudent(displayName: string) {
  return screen.getByLabelText(new RegExp(`^${displayName}(,|$)`));
}

export function getCardSurface(displayName: string) {
  return within(getStudent(displayName)).getByTestId('card-surface');
}

/** Returns the accessibility labels that match `pattern`, in reading order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns the last text of the row that screen readers read together with `label`. */
export function getRowValue(label: string): string {
  let row = screen.getByText(label).parent;
  while (row.type !== 'View' || !row.props.accessible) row = row.parent;
  return within(row).getAllByRole('text').at(-1).children.join('');
}

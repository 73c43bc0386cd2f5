import { Children, Fragment, isValidElement, type ReactNode, useDeferredValue } from 'react';
import { styled, YStack } from 'tamagui';

// About one screen of rows. A longer list renders its other rows right after the first paint.
const INITIAL_ROW_COUNT = 14;

export const RowSeparator = styled(YStack, {
  height: 1,
  marginLeft: 16,
  backgroundColor: '$separator',
});

interface ListGroupProps {
  children: ReactNode;
  role?: 'radiogroup';
  'aria-label'?: string;
}

/** A rounded surface with a separator between its children. */
export function ListGroup({ children, ...props }: ListGroupProps): ReactNode {
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const rows = Children.toArray(children).filter(isValidElement).slice(0, rowLimit);

  return (
    <YStack borderRadius="$card" backgroundColor="$surface" overflow="hidden" {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <RowSeparator /> : null}
          {row}
        </Fragment>
      ))}
    </YStack>
  );
}

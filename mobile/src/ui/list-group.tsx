import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { styled, YStack } from 'tamagui';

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
  const rows = Children.toArray(children).filter(isValidElement);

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

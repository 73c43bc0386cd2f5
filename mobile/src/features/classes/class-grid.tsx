import type { Class } from '@classroom/domain/snapshot';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { ClassTile } from './class-tile';
import { sortClasses } from './sort-classes';

export const MAX_CLASS_GRID_WIDTH = 1120;
const MIN_TILE_WIDTH = 330;
const TILE_GAP = 12;
const MULTI_COLUMN_CELL_HEIGHT = 208;

export function ClassGrid({ classes }: { classes: Class[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CLASS_GRID_WIDTH);
  const columnCount = Math.max(
    1,
    Math.floor(gridWidth / (MIN_TILE_WIDTH * Math.max(1, fontScale))),
  );

  return (
    <XStack flexWrap="wrap" margin={-TILE_GAP / 2}>
      {sortClasses(classes).map((classRow) => (
        <YStack
          key={classRow.id}
          width={`${Math.floor(1000 / columnCount) / 10}%`}
          minHeight={columnCount > 1 ? MULTI_COLUMN_CELL_HEIGHT : undefined}
          padding={TILE_GAP / 2}
        >
          <ClassTile classRow={classRow} />
        </YStack>
      ))}
    </XStack>
  );
}

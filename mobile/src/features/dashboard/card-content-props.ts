import type { Student } from '@classroom/domain/snapshot';

import type { ColorName } from '../../ui/theme/palettes';
import type { GridLayout } from './compute-grid-layout';
import type { CardData } from './use-card-data';

export interface CardContentProps {
  student: Student;
  cardData: CardData;
  layout: GridLayout;
  /** The color of text and icons on the card's fill. */
  color: ColorName;
}

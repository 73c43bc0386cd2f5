import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { ListRow } from './list-row';
import { RowText } from './row-text';
import { Touchable } from './touchable';

interface RadioRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  icon,
  title,
  subtitle,
  isSelected,
  onSelect,
}: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <ListRow>
        <Icon icon={icon} color={isSelected ? 'accent' : 'muted'} />
        <RowText title={title} subtitle={subtitle} isEmphasized={isSelected} />
        {isSelected ? <Icon icon={Check} color="accent" size={22} /> : null}
      </ListRow>
    </Touchable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { Icon } from './icon';
import { ListRow } from './list-row';
import { RowText } from './row-text';
import { PALETTES } from './theme/palettes';
import { usePalette } from './theme/use-palette';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();

  return (
    <ListRow paddingVertical={12}>
      <Icon icon={icon} color={isOn ? 'accent' : 'muted'} />
      <RowText title={title} subtitle={subtitle} />
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={12}
        thumbColor={PALETTES.light.surface}
        trackColor={{ false: palette.border, true: palette.connected }}
      />
    </ListRow>
  );
}

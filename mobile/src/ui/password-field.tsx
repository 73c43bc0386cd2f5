import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { FormTextField } from './form-text-field';
import { IconButton } from './icon-button';

export function PasswordField(
  props: Omit<ComponentProps<typeof FormTextField>, 'label'>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      label="Password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="muted"
          size={22}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

import { Alert } from 'react-native';

import type { Confirmation } from '../device/confirmation';

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, cancelLabel, confirmLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    const handleCancel = (): void => resolve(false);
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: handleCancel },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: handleCancel },
    );
  });
}

import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import type { Preferences } from '../../device/preferences';
import { useAppController, usePreference } from '../../services/app-context';
import { ActionRow } from '../../ui/action-row';
import { ListGroup } from '../../ui/list-group';
import { RadioRow } from '../../ui/radio-row';
import { Section } from '../../ui/section';
import { SheetScreen } from '../../ui/sheet-screen';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { playAlert } from './play-alert';

const ALERT_OPTIONS = [
  { mode: 'off', title: 'Off', icon: BellOff },
  { mode: 'vibrate', title: 'Vibrate', icon: Vibrate },
  { mode: 'chime', title: 'Chime', icon: Bell },
] as const;

export function DashboardOptionsScreen(): ReactNode {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const { preferences, services } = useAppController();
  const isPrivacyModeEnabled = usePreference('isPrivacyModeEnabled');
  const selectedAlertMode = usePreference('alertMode');
  const alertOptions = ALERT_OPTIONS.filter(
    ({ mode }) => mode !== 'vibrate' || services.playVibration !== null,
  );

  function handleSelectAlertMode(alertMode: Preferences['alertMode']): void {
    preferences.updatePreferences({ alertMode });
    playAlert(services, alertMode);
  }

  return (
    <SheetScreen title="Dashboard options" onDone={() => router.back()}>
      <ListGroup>
        <SwitchRow
          icon={EyeOff}
          title="Discreet view"
          subtitle="Neutral colors and no totals, for when students can see the screen."
          isOn={isPrivacyModeEnabled}
          onChange={(isOn) => preferences.updatePreferences({ isPrivacyModeEnabled: isOn })}
        />
      </ListGroup>
      <Section title="Alert after 30 seconds of High">
        <ListGroup role="radiogroup" aria-label="Alert">
          {alertOptions.map(({ mode, title, icon }) => (
            <RadioRow
              key={mode}
              icon={icon}
              title={title}
              isSelected={mode === selectedAlertMode}
              onSelect={() => handleSelectAlertMode(mode)}
            />
          ))}
        </ListGroup>
        <Text variant="footnote" color="$muted" paddingHorizontal={4}>
          At most once in 5 minutes for each student. Choosing Chime plays it once, even in silent
          mode.
        </Text>
      </Section>
      <ListGroup>
        <ActionRow
          icon={Bluetooth}
          label="Pair watches"
          onPress={() => router.replace(`/pairing?classId=${classId}`)}
        />
        <ActionRow
          icon={Pencil}
          label="Edit class"
          onPress={() => router.replace(`/classes/${classId}/edit`)}
        />
      </ListGroup>
    </SheetScreen>
  );
}

import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactElement, useEffect } from 'react';
import { Modal, Platform, Pressable, ScrollView, Text, View } from 'react-native';

import type { DevServices } from '../services';
import { closeDevMenu, openDevMenu, useDevMenuStore, useFakeSettingsStore } from './devMenuStore';
import { OptionGroup } from './OptionGroup';
import { emitSampleNotification, SAMPLE_NOTIFICATION_TYPES } from './sampleNotifications';

function useDevMenuTrigger(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') {
      void registerDevMenuItems([{ name: 'Fakes', callback: openDevMenu, shouldCollapse: true }]);
      return;
    }
    const handleKeyDown = (event: KeyboardEvent) => event.key === 'F2' && openDevMenu();
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, []);
}

/** Opens with F2 in the preview, and from Expo's developer menu on a phone. */
export function DevMenu({ services }: { services: DevServices }): ReactElement | null {
  const isOpen = useDevMenuStore((state) => state.isOpen);
  const settings = useFakeSettingsStore();
  useDevMenuTrigger();
  if (!isOpen) return null;

  return (
    <Modal transparent onRequestClose={closeDevMenu}>
      <View className="flex-1 bg-backdrop">
        <Pressable role="button" aria-label="Close" className="flex-1" onPress={closeDevMenu} />
        <View className="max-h-[85%] rounded-t-3xl bg-surface">
          <ScrollView contentContainerClassName="gap-5 p-5 pb-12">
            <Text className="text-xl font-bold text-foreground">Fakes</Text>
            <OptionGroup
              title="Emit a notification"
              options={SAMPLE_NOTIFICATION_TYPES}
              onSelect={(type) => {
                closeDevMenu();
                void emitSampleNotification(services, type);
              }}
            />
            <OptionGroup
              title="Notification permission"
              options={['granted', 'denied', 'undetermined']}
              selectedOption={settings.permission}
              onSelect={(permission) => useFakeSettingsStore.setState({ permission })}
            />
            <OptionGroup
              title="Exact alarms"
              options={['allowed', 'denied']}
              selectedOption={settings.exactAlarms}
              onSelect={(exactAlarms) => useFakeSettingsStore.setState({ exactAlarms })}
            />
            <OptionGroup
              title="Biometrics (unavailable means not enrolled)"
              options={['success', 'failure', 'cancelled', 'lockout', 'unavailable']}
              selectedOption={settings.biometrics}
              onSelect={(biometrics) => useFakeSettingsStore.setState({ biometrics })}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

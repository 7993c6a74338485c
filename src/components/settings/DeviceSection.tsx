import { type ReactElement, useState } from 'react';

import { ToggleSwitch } from '@/components/shared/buttons/ToggleSwitch';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { ActionSheet } from '@/components/shared/overlays/ActionSheet';
import { useDeviceServices } from '@/lib/device';
import {
  useEnableBiometricsMutation,
  useIsBiometricEnrolled,
} from '@/lib/features/auth/biometrics';
import { useNotificationStatus } from '@/lib/features/notifications/permission';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';

const THEME_OPTIONS = [
  { theme: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { theme: 'light', label: 'Light', icon: 'sunny-outline' },
  { theme: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function DeviceSection(): ReactElement {
  return (
    <>
      <SectionHeading title="On this phone" />
      <RowGroup>
        <ThemeRow />
        <NotificationRow />
        <BiometricRow />
      </RowGroup>
    </>
  );
}

function ThemeRow(): ReactElement {
  const currentTheme = useDeviceSettingsStore((settings) => settings.theme);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="contrast-outline"
        label="Theme"
        value={THEME_OPTIONS.find(({ theme }) => theme === currentTheme)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title="Theme"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={THEME_OPTIONS.map(({ theme, label, icon }) => ({
          label,
          icon,
          isSelected: theme === currentTheme,
          onPress: () => useDeviceSettingsStore.setState({ theme }),
        }))}
      />
    </>
  );
}

function NotificationRow(): ReactElement {
  const { links } = useDeviceServices();
  const status = useNotificationStatus();

  return (
    <ListRow
      icon="notifications-outline"
      label="Notifications"
      value={status && (status.permission === 'granted' ? 'On' : 'Off')}
      onPress={() => links.openSettings()}
    />
  );
}

function BiometricRow(): ReactElement {
  const isEnabled = useDeviceSettingsStore((settings) => settings.biometricEnabled);
  const isEnrolled = useIsBiometricEnrolled();
  const enableBiometrics = useEnableBiometricsMutation();

  function setEnabled(shouldEnable: boolean): void {
    if (shouldEnable) enableBiometrics.mutate();
    else useDeviceSettingsStore.setState({ biometricEnabled: false });
  }

  return (
    <ListRow
      icon="finger-print"
      label="Biometric sign-in"
      description={
        isEnrolled === false
          ? 'Add a face or fingerprint in your phone’s settings first.'
          : 'Asks at launch, and turns on Remember me.'
      }
      trailing={
        <ToggleSwitch
          label="Biometric sign-in"
          value={isEnabled || enableBiometrics.isPending}
          // It can still be turned off after the enrolment is removed.
          disabled={!isEnrolled && !isEnabled}
          onChange={setEnabled}
        />
      }
    />
  );
}

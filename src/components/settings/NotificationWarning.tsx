import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Action } from '@/components/shared/buttons/action';
import { Button } from '@/components/shared/buttons/Button';
import type { IconName } from '@/components/shared/display/Icon';
import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { Card } from '@/components/shared/layout/Card';
import { useDeviceServices } from '@/lib/device';
import {
  useNotificationStatus,
  useRequestPermissionMutation,
} from '@/lib/features/notifications/permission';
import { rememberSession, useSessionStore } from '@/stores/sessionStore';

/** Explains what keeps notifications from arriving on time, if anything does. */
export function NotificationWarning(): ReactElement | null {
  const { links, notifications } = useDeviceServices();
  const status = useNotificationStatus();
  const requestPermission = useRequestPermissionMutation();
  const isRemembered = useSessionStore((state) => state.isRemembered);
  if (!status) return null;

  if (status.permission !== 'granted') {
    // iOS lists the app's notification settings only after the first request.
    const action =
      status.permission === 'undetermined'
        ? { label: 'Turn on notifications', onPress: () => requestPermission.mutate() }
        : { label: 'Open settings', onPress: () => links.openSettings() };
    return (
      <WarningCard
        icon="notifications-off"
        title="Notifications are off"
        message="You won’t hear about new messages, updates or reminders until you allow notifications for Behalfly."
        action={action}
      />
    );
  }

  if (!isRemembered) {
    return (
      <WarningCard
        icon="notifications-off"
        title="Notifications need Remember me"
        message="You’re signed out when the app closes, so we don’t notify this phone about messages and updates."
        action={{ label: 'Turn on Remember me', onPress: rememberSession }}
      />
    );
  }

  if (status.exactAlarmsAllowed) return null;
  return (
    <WarningCard
      icon="alarm"
      title="Reminders may be late"
      message="Android can delay a reminder by an hour or more unless you allow alarms and reminders for Behalfly."
      action={{ label: 'Allow alarms', onPress: () => notifications.openExactAlarmSettings() }}
    />
  );
}

interface WarningCardProps {
  icon: IconName;
  title: string;
  message: string;
  action: Action;
}

function WarningCard({ icon, title, message, action }: WarningCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <TintedIcon name={icon} tone="warning" />
        <View className="flex-1">
          <Text role="heading" className="text-base font-bold text-foreground">
            {title}
          </Text>
          <Text className="text-sm text-muted">{message}</Text>
        </View>
      </View>
      <Button {...action} variant="secondary" size="small" />
    </Card>
  );
}

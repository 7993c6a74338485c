import type { ReactElement } from 'react';

import { AccountSection } from '@/components/settings/AccountSection';
import { CalendarSection } from '@/components/settings/CalendarSection';
import { DeviceSection } from '@/components/settings/DeviceSection';
import { NotificationWarning } from '@/components/settings/NotificationWarning';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SupportSection } from '@/components/settings/SupportSection';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout title="Settings">
      <ScrollContent>
        <ProfileCard />
        <NotificationWarning />
        <DeviceSection />
        <CalendarSection />
        <SupportSection />
        <AccountSection />
      </ScrollContent>
    </ScreenLayout>
  );
}

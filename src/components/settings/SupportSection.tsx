import type { ReactElement } from 'react';

import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { getAppConfig } from '@/lib/core/config';
import { useOpenExternalLink } from '@/lib/core/externalLink';
import { showSuccessToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';

export function SupportSection(): ReactElement {
  const { details, copyText, shareText } = useDeviceServices();
  const openLink = useOpenExternalLink();
  const { privacyPolicyUrl, supportEmail } = getAppConfig();

  async function shareDetails(): Promise<void> {
    const text = [
      `Behalfly ${details.appVersion} (build ${details.buildNumber})`,
      `${details.osName} ${details.osVersion}`,
      details.deviceModel,
    ].join('\n');
    await copyText(text);
    showSuccessToast('Details copied');
    await shareText(text);
  }

  return (
    <>
      <SectionHeading title="Support" />
      <RowGroup>
        <ListRow icon="share-outline" label="Share details with support" onPress={shareDetails} />
        <ListRow
          icon="mail-outline"
          label="Email support"
          description={supportEmail}
          onPress={() => openLink(`mailto:${supportEmail}`)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label="Privacy policy"
          onPress={() => openLink(privacyPolicyUrl)}
        />
        <ListRow
          icon="information-circle-outline"
          label="Version"
          value={`${details.appVersion} (${details.buildNumber})`}
        />
      </RowGroup>
    </>
  );
}

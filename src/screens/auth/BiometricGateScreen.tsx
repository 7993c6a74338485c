import type { ReactElement } from 'react';

import { BrandHeading } from '@/components/auth/BrandHeading';
import { LandingLayout } from '@/components/auth/LandingLayout';
import { Button } from '@/components/shared/buttons/Button';
import { TextButton } from '@/components/shared/buttons/TextButton';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { formatCount } from '@/lib/core/formatting/text';
import { useBiometricGate } from '@/lib/features/auth/biometrics';
import { endSession } from '@/stores/sessionStore';

export function BiometricGateScreen(): ReactElement {
  const { remainingAttemptCount, isPrompting, showPrompt } = useBiometricGate();

  return (
    <LandingLayout
      footer={
        <>
          <Button label="Unlock" icon="finger-print" isLoading={isPrompting} onPress={showPrompt} />
          <TextButton label="Use your password" onPress={() => endSession('biometricsFailed')} />
        </>
      }
    >
      <BrandHeading
        title="Behalfly is locked"
        subtitle="Use your face or fingerprint to open it."
      />
      {remainingAttemptCount !== undefined && (
        <InlineNotice
          tone="danger"
          message={`We couldn’t confirm it was you. ${formatCount(remainingAttemptCount, 'attempt')} left.`}
        />
      )}
    </LandingLayout>
  );
}

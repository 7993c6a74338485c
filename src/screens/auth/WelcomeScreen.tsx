import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandHeading } from '@/components/auth/BrandHeading';
import { LandingLayout } from '@/components/auth/LandingLayout';
import { Button } from '@/components/shared/buttons/Button';
import { TextButton } from '@/components/shared/buttons/TextButton';
import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { ListRow } from '@/components/shared/layout/ListRow';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <LandingLayout
      footer={
        <>
          <Button label="Sign In" onPress={() => navigation.navigate('SignIn')} />
          <TextButton
            label="Invited? Set your password"
            onPress={() => navigation.navigate('ForgotPassword', { isInvited: true })}
          />
        </>
      }
    >
      <BrandHeading title="Welcome to Behalfly" subtitle="Your job search, run on your behalf." />
      <View className="gap-2">
        <ListRow
          leading={<TintedIcon name="paper-plane" size={48} />}
          label="See every application"
          description="Know what was sent in your name, and the moment it moves."
        />
        <ListRow
          leading={<TintedIcon name="chatbubbles" tone="success" size={48} />}
          label="Talk to your team"
          description="Your recruiter, writer and coach are one message away."
        />
        <ListRow
          leading={<TintedIcon name="calendar" tone="warning" size={48} />}
          label="Arrive prepared"
          description="Interviews, coaching and deadlines share one calendar."
        />
      </View>
    </LandingLayout>
  );
}

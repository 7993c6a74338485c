import { useNavigation } from '@react-navigation/native';

import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';

export function PreferencesPromptCard({ clientId }: { clientId: string }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<TintedIcon name="options" />}
        label="Tell your team what you want"
        description="Roles, locations, salary and companies to avoid"
        onPress={() => navigation.navigate('SearchPreferences', { clientId })}
      />
    </RowGroup>
  );
}

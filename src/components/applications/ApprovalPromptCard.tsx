import { useNavigation } from '@react-navigation/native';

import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { formatCount } from '@/lib/core/formatting/text';

export function ApprovalPromptCard({ count }: { count: number }) {
  const navigation = useNavigation();
  if (count === 0) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<TintedIcon name="hourglass" tone="warning" />}
        label={`${formatCount(count, 'job')} waiting for your approval`}
        description="Your team applies once you say yes"
        onPress={() => navigation.navigate('Approvals')}
      />
    </RowGroup>
  );
}

import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { PortalHost } from './Portal';
import { SearchSheet } from './SearchSheet';

test('the field keeps typed text without waiting for state outside the portal', async () => {
  await render(
    <SearchSheet
      title="Choose a client"
      placeholder="Search clients"
      searchText=""
      onChangeSearchText={jest.fn()}
      query={{ fetchStatus: 'fetching' } as never}
      renderItem={() => <View />}
      empty={<View />}
      onClose={jest.fn()}
    />,
    { wrapper: PortalHost },
  );

  await fireEvent.changeText(screen.getByLabelText('Search clients'), 'maya');

  expect(screen.getByLabelText('Search clients')).toHaveProp('value', 'maya');
});

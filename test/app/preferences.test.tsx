import { screen } from '@testing-library/react-native';

import { createClientWithRecruiter } from '../support/accounts';
import { launchApp } from '../support/app';
import { enterText, pressButton } from '../support/interactions';

async function enterExclusion(text: string) {
  const { client } = await createClientWithRecruiter();
  const app = await launchApp({ account: client });
  await app.navigate('SearchPreferences', { clientId: client.id });
  await enterText('Excluded companies', text);

  return async function saveExclusions() {
    await pressButton('Save');
    await screen.findByText('Preferences saved');
    const path = { client_id: client.id };
    return (await client.api.get('/clients/{client_id}/preferences', { path })).excludedCompanies;
  };
}

test('a name with a comma is saved in quotation marks once it is confirmed', async () => {
  const saveExclusions = await enterExclusion('Skidmore, Owings & Merrill');

  await pressButton('One company');

  expect(await saveExclusions()).toEqual(['“Skidmore, Owings & Merrill”']);
});

test.each([
  ['Google, Meta & Amazon', 'Several', ['Google', 'Meta', 'Amazon']],
  ['Google, Harbor & Pine', 'One company', ['Google', 'Harbor & Pine']],
])('the end of the list %s gets its own question', async (text, answer, expected) => {
  const saveExclusions = await enterExclusion(text);

  await pressButton('Several');
  await pressButton(answer);

  expect(await saveExclusions()).toEqual(expected);
});

test('pasted lines are separate companies', async () => {
  const saveExclusions = await enterExclusion('Acme, Inc.\r\nMeta');

  expect(await saveExclusions()).toEqual(['Acme, Inc.', 'Meta']);
});

test('an entry that could be a list needs an answer before saving', async () => {
  await enterExclusion('Google, Meta');

  await pressButton('Save');

  expect(await screen.findByText('Answer the question below, then save')).toBeOnTheScreen();
});

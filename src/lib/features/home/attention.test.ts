import { prioritizeItems, type AttentionItem } from './attention';

function buildGroup(kind: AttentionItem['kind']) {
  const items = ['first', 'second'].map((id) => ({
    kind,
    id,
    clientName: 'Maya',
    description: '',
  }));
  return { title: kind, items };
}

test.each([
  ['recruiter', ['approved', 'unanswered', 'approved', 'unanswered']],
  ['writer', ['unanswered', 'unanswered', 'approved', 'approved']],
] as const)('a %s gets the items in the order %j', (teamType, expected) => {
  const items = prioritizeItems([buildGroup('approved'), buildGroup('unanswered')], teamType);

  expect(items.map(({ kind }) => kind)).toEqual(expected);
});

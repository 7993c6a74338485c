import { create } from 'axios';
import ICAL from 'ical.js';

import { createClientWithRecruiter } from '../support/accounts';

test('ical.js reads the feed, with punctuation and line breaks in a long title', async () => {
  const { client, recruiter } = await createClientWithRecruiter();
  const body = {
    type: 'interview' as const,
    title: `Acme, Inc.; round 2\nBring C:\\Notes\\new, ${'面接🙂'.repeat(20)}`,
    start: '2090-06-05T10:00:00.000Z',
    end: '2090-06-05T10:45:00.000Z',
    joinUrl: 'https://meet.example.com/a?b=1,2;3',
    hostId: recruiter.id,
  };
  const { id } = await recruiter.api.post('/clients/{client_id}/events', {
    path: { client_id: client.id },
    body,
  });

  const { url } = await client.api.put('/me/calendar-subscription');
  const response = await create({ proxy: false }).get(url!);

  const events = ICAL.Component.fromString(response.data)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component))
    .map(({ uid, summary, description, startDate, endDate }) => ({
      uid,
      summary,
      description,
      start: startDate.toJSDate().toISOString(),
      end: endDate.toJSDate().toISOString(),
    }));
  expect(events).toEqual([
    {
      uid: id,
      summary: body.title,
      description: `Host: Priya Nair\nJoin: ${body.joinUrl}`,
      start: body.start,
      end: body.end,
    },
  ]);
});

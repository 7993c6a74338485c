import { test } from '../support/fixtures';

test('client', async ({ app, page }) => {
  await app.signIn('maya');
  await app.captureScreen('client');
  await app.goOffline();
  await page.getByText('Search preferences').scrollIntoViewIfNeeded();
  await app.captureScreen('client-offline');
});

test('new client', async ({ app }) => {
  await app.signIn('omar');
  await app.captureScreen('client-empty');
});

test('client with long text', async ({ app }) => {
  await app.lengthenResponses();
  await app.signIn('maya');
  await app.captureScreen('client-long-text');
});

test('client loading', async ({ app }) => {
  await app.stallRequests(/home/);
  await app.signIn('maya');
  await app.captureScreen('client-loading');
});

test('team', async ({ app, page }) => {
  await app.signIn('priya');
  await app.captureScreen('team');
  await app.fillField('Search clients', 'nobody');
  await page.getByText('No client matches').waitFor();
  await app.captureScreen('team-no-match');
  await app.fillField('Search clients', '');
  await app.pressButton(/Maya Chen.*sent this week/);
  await app.captureScreen('workspace');
  await page.getByText('From a CSV or Excel file').scrollIntoViewIfNeeded();
  await app.captureScreen('workspace-end');
});

test('team with long text', async ({ app }) => {
  await app.lengthenResponses();
  await app.signIn('priya');
  await app.captureScreen('team-long-text');
  await app.pressButton(/Omar Karim.*New client/);
  await app.captureScreen('workspace-empty');
});

test('needs attention', async ({ app }) => {
  const clientFields = { clientId: 'client', clientName: 'Maya Chen' };
  const attentionItems = {
    approvedApplications: ['Tandem Money', 'Ledgerline'].map((company) => ({
      ...clientFields,
      applicationId: company,
      company,
      roleTitle: 'Lead Designer',
    })),
    unansweredConversations: [
      { ...clientFields, conversationId: 'chat', section: 'general', preview: 'Any news?' },
    ],
    inactiveClients: [{ ...clientFields, lastSentOn: null }],
  };
  await app.stubResponses(/attention-items/, attentionItems);
  await app.stubResponses(/team-home/, {
    attentionItems,
    announcements: [],
    clientCount: 4,
    sentToday: 0,
    staleAt: new Date(Date.now() + 3_600_000),
  });
  await app.signIn('priya');
  await app.pressButton('See all');
  await app.captureScreen('needs-attention');
  await app.goBack();
  await app.pressButton('Add application');
  await app.pressButton(/^Client$/);
  await app.captureScreen('client-picker');
});

test('team error', async ({ app, page }) => {
  await app.failRequests(/home|clients/);
  await app.signIn('helen');
  await page.getByText('Retry').waitFor();
  await app.captureScreen('team-error');
});

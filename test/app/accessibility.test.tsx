import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { createAccount } from '../support/accounts';
import { launchApp, type TestApp } from '../support/app';
import { openTab } from '../support/interactions';
import { createJobSearch, type JobSearch } from '../support/jobSearch';

type Element = typeof screen.container;
type RouteName = keyof ReactNavigation.RootParamList;
type Visit = [name: RouteName, idParam?: keyof JobSearch['ids']];

const SHARED_VISITS: Visit[] = [
  ['ApplicationDetail', 'applicationId'],
  ['Chat', 'conversationId'],
  ['DocumentDetail', 'documentId'],
  ['Documents', 'clientId'],
  ['EventDetail', 'eventId'],
  ['Meetings', 'clientId'],
  ['Progress', 'clientId'],
];

const CLIENT_VISITS: Visit[] = [
  ...SHARED_VISITS,
  ['Approvals'],
  ['CalendarSubscription'],
  ['GoalForm', 'goalId'],
  ['Planner'],
  ['SearchPreferences', 'clientId'],
  ['TaskForm', 'taskId'],
];

const ADMIN_VISITS: Visit[] = [
  ...SHARED_VISITS,
  ['AnnouncementComposer'],
  ['Announcements'],
  ['ApplicationForm', 'clientId'],
  ['ApplicationImport', 'clientId'],
  ['ApplicationList', 'clientId'],
  ['ClientWorkspace', 'clientId'],
  ['DocumentUpload', 'clientId'],
  ['EventForm', 'clientId'],
  ['NeedsAttention'],
];

function isControl({ type, props }: Element) {
  const isPressable = Boolean(props.onClick ?? props.onPress ?? props.onLongPress);
  return (isPressable || /TextInput|Switch/.test(type)) && props.accessible !== false;
}

function getName(node: Element | string): string {
  if (typeof node === 'string') return node;
  if (node.props['aria-hidden']) return '';
  return (
    node.props['aria-label'] ??
    node.props.accessibilityLabel ??
    node.children.map(getName).join(' ').trim()
  );
}

function getRole({ type, props }: Element): string | undefined {
  return type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
}

/** Describes each control of the current screen that lacks a role or a name. */
async function auditScreen(app: TestApp) {
  await app.waitForRequests();
  const controls = screen.container
    .queryAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map((control) => ({
      route: app.getCurrentRoute()?.name,
      role: getRole(control),
      name: getName(control),
    }));

  expect(controls).not.toHaveLength(0);
  return controls.filter(({ role, name }) => !role || !name);
}

test('every control of the signed-out screens has a role and a name', async () => {
  const app = await launchApp();

  const gaps = await auditScreen(app);
  for (const name of ['SignIn', 'ForgotPassword', 'ResetPassword'] as const) {
    await app.navigate(name, { email: 'maya@example.com', isInvited: false });
    gaps.push(...(await auditScreen(app)));
  }

  expect(gaps).toEqual([]);
});

test.each([
  ['client', ['Home', 'Applications', 'Schedule', 'Messages', 'Settings'], CLIENT_VISITS],
  ['admin', ['Clients', 'Schedule', 'Messages', 'CheckIn'], ADMIN_VISITS],
] as const)(
  "every control of the %s's screens has a role and a name",
  async (role, tabs, visits) => {
    const search = await createJobSearch();
    const app = await launchApp({ account: search[role] });
    await app.waitForSync();

    const gaps = [];
    for (const [name, idParam] of visits) {
      await app.navigate(name, idParam && { [idParam]: search.ids[idParam] });
      gaps.push(...(await auditScreen(app)));
      await app.goBack();
    }
    for (const tab of tabs) {
      await openTab(tab);
      gaps.push(...(await auditScreen(app)));
    }

    expect(gaps).toEqual([]);
  },
);

test('the audit visits every signed-in screen', async () => {
  await launchApp({ account: await createAccount() });

  const visitedNames = [...CLIENT_VISITS, ...ADMIN_VISITS].map(([name]) => name);

  expect(new Set(['ClientTabs', ...visitedNames])).toEqual(
    new Set(navigationRef.getRootState()?.routeNames),
  );
});

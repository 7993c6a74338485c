import {
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { ActionSheet } from '@/components/shared/overlays/ActionSheet';
import { PortalHost } from '@/components/shared/overlays/Portal';
import { navigationRef } from '@/navigation/navigationRef';

import { createAccount, createFileForm } from '../support/accounts';
import { launchApp, type TestApp } from '../support/app';
import { openTab } from '../support/interactions';
import { createJobSearch, type JobSearch } from '../support/jobSearch';

type Element = typeof screen.container;
type RouteName = keyof ReactNavigation.RootParamList;

/** The names of the controls to activate, in order, to open one sheet or dialog. */
type OverlayPath = string[];

interface Visit<Name = RouteName> {
  name: Name;
  params?: (keyof JobSearch['ids'])[];
  overlays?: OverlayPath[];
}

const PNG_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC',
  'base64',
);

const CLIENT_VISITS: Visit[] = [
  { name: 'ApplicationDetail', params: ['applicationId'] },
  { name: 'Approvals', overlays: [['Decline']] },
  { name: 'CalendarSubscription' },
  {
    name: 'Chat',
    params: ['conversationId'],
    overlays: [['Attach a file'], ['Photo'], ['Thank you!'], ['Thank you!', 'Edit']],
  },
  { name: 'DocumentDetail', params: ['documentId'], overlays: [['Request change']] },
  { name: 'Documents', params: ['clientId'] },
  { name: 'EventDetail', params: ['eventId'] },
  { name: 'GoalForm', params: ['goalId'] },
  { name: 'Meetings', params: ['clientId'] },
  { name: 'Planner' },
  { name: 'Progress', params: ['clientId'] },
  { name: 'SearchPreferences', params: ['clientId'] },
  { name: 'TaskForm', params: ['taskId'] },
];

const CLIENT_TABS: Visit<string>[] = [
  { name: 'Home' },
  { name: 'Applications', overlays: [['Filter by date']] },
  { name: 'Schedule' },
  { name: 'Messages' },
  { name: 'Settings', overlays: [['Theme'], ['Request account deletion']] },
];

const ADMIN_VISITS: Visit[] = [
  { name: 'AnnouncementComposer' },
  { name: 'Announcements' },
  { name: 'ApplicationDetail', params: ['applicationId'], overlays: [['Change status']] },
  { name: 'ApplicationForm', params: ['clientId'], overlays: [['Preferences'], ['Resume']] },
  { name: 'ApplicationImport', params: ['clientId'] },
  { name: 'ApplicationList', params: ['clientId'] },
  { name: 'Chat', params: ['conversationId'] },
  { name: 'ClientWorkspace', params: ['clientId'] },
  { name: 'DocumentDetail', params: ['documentId'] },
  { name: 'Documents', params: ['clientId'] },
  { name: 'DocumentUpload', params: ['clientId'] },
  { name: 'EventDetail', params: ['eventId'] },
  { name: 'EventForm', overlays: [['Client']] },
  {
    name: 'EventForm',
    params: ['clientId', 'applicationId'],
    overlays: [['Application'], ['Host']],
  },
  { name: 'Meetings', params: ['clientId'] },
  { name: 'NeedsAttention' },
  { name: 'Progress', params: ['clientId'], overlays: [['Weekly target']] },
];

const ADMIN_TABS: Visit<string>[] = [
  { name: 'Clients' },
  { name: 'Schedule' },
  { name: 'Messages' },
  { name: 'CheckIn' },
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

function queryExposedElements(predicate: (element: Element) => boolean): Element[] {
  return screen.container.queryAll(
    (element) => predicate(element) && !isHiddenFromAccessibility(element),
  );
}

/** Describes each control of the current screen or overlay that lacks a role or a name. */
async function auditControls(app: TestApp) {
  await app.waitForRequests();
  const controls = queryExposedElements(isControl).map((control) => ({
    route: app.getCurrentRoute()?.name,
    role: getRole(control),
    name: getName(control),
  }));

  expect(controls).not.toHaveLength(0);
  return controls.filter(({ role, name }) => !role || !name);
}

/** Operates the enabled element whose name starts with `name`, as a screen reader would. */
async function activateControl(name: string): Promise<void> {
  const control = await waitFor(() => {
    const [match] = queryExposedElements(
      (element) =>
        (isControl(element) || element.props.accessibilityActions) &&
        !element.props.accessibilityState?.disabled &&
        getName(element).startsWith(name),
    );
    if (!match) throw new Error(`No enabled control: name=${name}`);
    return match;
  });

  const actionName = control.props.accessibilityActions?.[0].name;
  if (isControl(control) && actionName !== 'activate') await fireEvent(control, 'click', {});
  else await fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Opens an overlay, audits its controls, and closes it with the screen reader's escape gesture. */
async function auditOverlay(app: TestApp, path: OverlayPath) {
  for (const name of path) await activateControl(name);
  const [dialog] = queryExposedElements(({ props }) => props.role?.endsWith('dialog'));
  expect(dialog).toHaveProp('aria-label', expect.stringMatching(/\S/));

  const gaps = await auditControls(app);
  await fireEvent(dialog!, 'accessibilityEscape');
  expect(dialog).not.toBeOnTheScreen();
  return gaps.map((gap) => ({ ...gap, path }));
}

async function auditScreen(app: TestApp, overlays: OverlayPath[] = []) {
  const gaps = await auditControls(app);
  for (const path of overlays) gaps.push(...(await auditOverlay(app, path)));
  return gaps;
}

async function sendPhoto({ client, ids }: JobSearch): Promise<void> {
  const path = { conversation_id: ids.conversationId };
  const { attachmentRef } = await client.api.upload(
    '/conversations/{conversation_id}/attachments',
    {
      path,
      form: createFileForm('offer.png', 'image/png', PNG_CONTENT),
    },
  );
  await client.api.post('/conversations/{conversation_id}/messages', {
    path,
    body: { id: crypto.randomUUID(), text: '', attachmentRef },
  });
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
  ['client', CLIENT_TABS, CLIENT_VISITS],
  ['admin', ADMIN_TABS, ADMIN_VISITS],
] as const)(
  "every control of the %s's screens, sheets and dialogs has a role and a name",
  async (role, tabs, visits) => {
    const search = await createJobSearch();
    if (role === 'client') await sendPhoto(search);
    const app = await launchApp({ account: search[role] });
    await app.waitForSync();

    const gaps = [];
    for (const { name, params, overlays } of visits) {
      await app.navigate(
        name,
        params && Object.fromEntries(params.map((key) => [key, search.ids[key]])),
      );
      gaps.push(...(await auditScreen(app, overlays)));
      await app.goBack();
    }
    for (const { name, overlays } of tabs) {
      await openTab(name);
      gaps.push(...(await auditScreen(app, overlays)));
    }

    expect(gaps).toEqual([]);
  },
);

test('the audit visits every signed-in screen', async () => {
  await launchApp({ account: await createAccount() });

  const visitedNames = [...CLIENT_VISITS, ...ADMIN_VISITS].map(({ name }) => name);

  expect(new Set(['ClientTabs', ...visitedNames])).toEqual(
    new Set(navigationRef.getRootState()?.routeNames),
  );
});

describe('an open sheet', () => {
  beforeEach(async () => {
    await render(
      <PortalHost>
        <Text>Screen</Text>
        <ActionSheet isVisible title="Sort by" actions={[]} onClose={jest.fn()} />
      </PortalHost>,
    );
  });

  test('announces its title', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Sort by');
  });

  test('hides the screen behind it from screen readers', () => {
    expect(
      isHiddenFromAccessibility(screen.getByText('Screen', { includeHiddenElements: true })),
    ).toBe(true);
  });
});

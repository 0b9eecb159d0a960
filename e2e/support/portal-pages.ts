export type Control = [role: 'button' | 'link' | 'menuitem' | 'radio', name: string | RegExp];

export interface PortalPage {
  name: string;
  heading: string | RegExp;
  /** Activating these in order leads to the page from any page that has the sidebar. */
  controls: Control[];
  /** The controls that open each dialog, menu or popover, given the data of `addPortalData`. */
  overlays?: Record<string, Control[]>;
}

function listMenuControls(rowName: string, itemName: string): Control[] {
  return [
    ['button', `Options for ${rowName}`],
    ['menuitem', itemName],
  ];
}

function listButtons(...names: (string | RegExp)[]): Control[] {
  return names.map((name) => ['button', name]);
}

function listLinks(...names: (string | RegExp)[]): Control[] {
  return names.map((name) => ['link', name]);
}

/** Every page of a parent, by feature. The accessibility test and the screenshots visit them all. */
export const parentPages = {
  dashboard: [
    {
      name: 'dashboard',
      heading: /s day$/,
      controls: listLinks('Dashboard'),
      overlays: {
        'not-yet': listButtons('Not yet: Brush teeth'),
        'decline-swap': listButtons(/^Decline: /),
        'mark-done': listButtons(/^Mark done: /),
      },
    },
  ],
  tasks: [
    {
      name: 'task-list',
      heading: 'Tasks',
      controls: listLinks('Tasks'),
      overlays: {
        'new-task': listButtons('New task'),
        'date-picker': listButtons('New task', 'Starts'),
        'discard-changes': listButtons('New task', 'More stars', 'Cancel'),
        'task-menu': listButtons('Options for Get dressed'),
        'edit-task': listButtons('Pack school bag'),
        'delete-task': listMenuControls('Get dressed', 'Delete'),
        templates: listButtons('Templates'),
      },
    },
    { name: 'week', heading: 'Tasks', controls: [...listLinks('Tasks'), ['radio', 'Week']] },
    {
      name: 'days-off',
      heading: 'Tasks',
      controls: [...listLinks('Tasks'), ['radio', 'Days off']],
      overlays: {
        'edit-days-off': listButtons('School trip'),
        'delete-days-off': listMenuControls('School trip', 'Delete'),
      },
    },
  ],
  rewards: [
    {
      name: 'rewards',
      heading: 'Rewards',
      controls: listLinks('Rewards'),
      overlays: {
        'new-reward': listButtons('New reward'),
        'picture-picker': listButtons('New reward', 'Change picture'),
        'delete-photo': listButtons('New reward', 'Change picture', 'Delete photo 1'),
        'delete-reward': listMenuControls('Pizza night', 'Delete'),
        'star-history': listButtons('Open history'),
      },
    },
  ],
  alerts: [
    { name: 'inbox', heading: 'Alerts', controls: listLinks(/^Alerts/) },
    {
      name: 'alert',
      heading: /needs help getting home/,
      controls: listLinks(/^Alerts/, 'Get me home'),
      overlays: { 'reply-places': listButtons('Go to another place') },
    },
  ],
  places: [
    {
      name: 'places',
      heading: 'Places',
      controls: listLinks('Places'),
      overlays: {
        'edit-place': listButtons('School'),
        'delete-place': listMenuControls('School', 'Delete'),
        'delete-home': listMenuControls('Home', 'Delete'),
      },
    },
  ],
  contacts: [
    {
      name: 'contacts',
      heading: 'Contacts',
      controls: listLinks('Contacts'),
      overlays: {
        'new-contact': listButtons('New contact'),
        'delete-contact': listMenuControls('Grandma', 'Delete'),
      },
    },
  ],
  supportPlan: [
    {
      name: 'support-plan',
      heading: 'Support plan',
      controls: listLinks('Support plan'),
      overlays: {
        'edit-help-card': listButtons('Edit card'),
        'new-idea': listButtons('Write your own'),
        'delete-idea': listMenuControls('Stroke the dog', 'Delete'),
        'new-tag': listButtons('New tag'),
        'delete-tag': listButtons('Delete Supply teacher'),
      },
    },
  ],
  settings: [
    {
      name: 'pin-and-card',
      heading: 'PIN and card',
      controls: listLinks('PIN and card'),
      overlays: {
        'change-pin': listButtons('Change PIN'),
        'remove-card': listButtons('Remove card'),
      },
    },
    {
      name: 'settings',
      heading: 'Settings',
      controls: listLinks('Settings'),
      overlays: {
        rename: listButtons('Rename Sam'),
        region: listButtons('Change country or time zone'),
        'phone-number': listButtons('Edit number'),
        'child-code': listButtons('Show a code'),
        'sign-out-device': listButtons(/^Sign out .*Pixel/),
      },
    },
  ],
  logs: [
    {
      name: 'entries',
      heading: 'Logs',
      controls: listLinks('Logs'),
      overlays: { 'export-menu': listButtons('Export') },
    },
    { name: 'insights', heading: 'Insights', controls: listLinks('Logs', 'Insights') },
    // The report has no sidebar, so it must be last.
    { name: 'report', heading: 'Report', controls: listLinks('Logs', 'Make a report') },
  ],
} as const satisfies Record<string, PortalPage[]>;

/** The sibling's household has set-up steps left. Every other step opens a dialog listed above. */
export const setupPage: PortalPage = {
  name: 'checklist',
  heading: /^Ella/,
  controls: [...listButtons(/Switch child/, /^Ella/), ...listLinks('Dashboard')],
  overlays: { 'practice-guide': listButtons(/practice alert/) },
};

export const adminPages = [
  {
    name: 'households',
    heading: 'Households',
    controls: listLinks('Households'),
    overlays: { 'new-household': listButtons('New household') },
  },
  {
    name: 'household',
    heading: /Sam/,
    controls: listLinks('Households', /Sam/),
    overlays: {
      'add-parent': listButtons('Add parent'),
      'rename-household': listButtons('Rename'),
      'delete-household': listButtons('Delete household'),
      'member-menu': listButtons('Options for Dad'),
      'edit-member': listMenuControls('Dad', 'Edit name or email'),
      'sign-out-member': listMenuControls('Dad', 'Sign out everywhere'),
      'disable-account': listMenuControls('Dad', 'Disable account'),
      'enable-account': listMenuControls('Grandad', 'Enable account'),
      'remove-parent': listMenuControls('Dad', 'Remove from household'),
    },
  },
  {
    name: 'administrators',
    heading: 'Administrators',
    controls: listLinks('Administrators'),
    overlays: { 'invite-administrator': listButtons('Invite administrator') },
  },
  { name: 'audit-log', heading: 'Audit log', controls: listLinks('Audit log') },
] as const satisfies PortalPage[];

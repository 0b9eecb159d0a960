import type { Role } from '@daily-routine/domain/accounts/schemas';

export interface DemoAccount {
  role: Role;
  displayName: string;
  email: string;
  description: string;
}

export const DEMO_PIN = '2468';

export const demoAccounts = {
  child: {
    role: 'child',
    displayName: 'Sam',
    email: 'sam@example.org',
    description: 'Young person, on the phone',
  },
  mum: {
    role: 'parent',
    displayName: 'Mum',
    email: 'mum@example.org',
    description: 'Parent of Sam and Ella',
  },
  dad: {
    role: 'parent',
    displayName: 'Dad',
    email: 'dad@example.org',
    description: 'Parent of Sam',
  },
  sibling: {
    role: 'child',
    displayName: 'Ella',
    email: 'ella@example.org',
    description: 'Teenager, on the phone',
  },
  admin: {
    role: 'admin',
    displayName: 'Morgan',
    email: 'admin@example.org',
    description: 'Administrator, in the portal',
  },
} satisfies Record<string, DemoAccount>;

/** NFC tag IDs. The demo household has registered `parentCard`. */
export const demoTagIds = { parentCard: '04A1B2C3D4E580', otherCard: '04F6E5D4C3B281' };

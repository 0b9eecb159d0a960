import type { Contact } from '../schemas';

/** Builds a contact for each of `names`, in priority order, with numbers from 020 7946 0001. */
export function buildContacts(...names: string[]): Contact[] {
  return names.map((name, index) => ({
    id: crypto.randomUUID(),
    name,
    phone: `+44207946000${index + 1}`,
    icon: null,
    priority: index + 1,
    updatedAt: '2027-01-01T00:00:00.000Z',
  }));
}

import { ADMIN_PAGE_SIZE } from '@daily-routine/domain/admin/schemas';

/** Returns a LIKE pattern that matches text containing `search`, whose `%` and `_` are literal. */
export function createContainsPattern(search: string): string {
  return `%${search.replace(/[\\%_]/g, '\\$&')}%`;
}

export function getPageOffset(page: number): number {
  return (page - 1) * ADMIN_PAGE_SIZE;
}

import { tagCategories } from '@daily-routine/domain/feelings/schemas';
import { listAllTags, listTags } from '@daily-routine/domain/feelings/tags';
import { useHouseholdState } from '../household/hooks';
import { tagCategoryLabels } from './messages';

export interface TagGroup {
  title: string;
  tags: string[];
}

/** Lists every tag by category. A selected tag that has been deleted gets a group of its own. */
export function useTagGroups(selectedTags: readonly string[]): TagGroup[] {
  const state = useHouseholdState();
  const groups = tagCategories.map((category) => ({
    title: tagCategoryLabels[category],
    tags: listTags(state, category),
  }));
  const existingTags = listAllTags(state);
  const deletedTags = selectedTags.filter((tag) => !existingTags.includes(tag));
  return deletedTags.length === 0 ? groups : [...groups, { title: 'Other', tags: deletedTags }];
}

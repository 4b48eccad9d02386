import { useCategories } from '../../state/queries/knowledge';
import { useCategoryName } from '../../state/useCategoryName';

/** Returns the empty string while the categories load. */
export function useCategoryNameById(categoryId: string | undefined): string {
  const getCategoryName = useCategoryName();
  const category = useCategories().data?.find(({ id }) => id === categoryId);
  return category ? getCategoryName(category) : '';
}

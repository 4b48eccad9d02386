import { useTranslation } from 'react-i18next';

import type { Category } from '../core/knowledge/categories';

/** Returns a function that gives a category's display name. The default one is translated until it is renamed. */
export function useCategoryName(): (category: Pick<Category, 'name' | 'hasDefaultName'>) => string {
  const { t } = useTranslation();
  return ({ name, hasDefaultName }) => (hasDefaultName ? t('knowledge.categories.defaultName') : name);
}

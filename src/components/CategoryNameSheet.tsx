import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../core/knowledge/categories';
import { MAX_CATEGORY_NAME_LENGTH } from '../core/knowledge/limits';
import { useServices } from '../state/services';
import { useAction } from '../state/useAction';
import { useCategoryName } from '../state/useCategoryName';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { useSheetAction } from '../ui/useSheetAction';

interface CategoryNameSheetProps {
  visible: boolean;
  onClose: () => void;
  /** The category to rename. Without it, the sheet creates one. */
  category?: Category;
  /** Runs once the sheet has left the screen. */
  onCreate?: (categoryId: string) => void;
}

export function CategoryNameSheet({ visible, onClose, category, onCreate }: CategoryNameSheetProps) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const getCategoryName = useCategoryName();
  const [error, setError] = useState<string | null>(null);
  const { closeThenRun, runPendingAction } = useSheetAction(onClose);

  const submit = useAction(async (name: string) => {
    setError(null);
    const defaultName = t('knowledge.categories.defaultName');
    const outcome = await (category
      ? knowledge.renameCategory(category.id, name, defaultName)
      : knowledge.createCategory(name, defaultName));
    if (!outcome.ok) return setError(t(`failures.${outcome.code}`));
    closeThenRun(() => outcome.value && onCreate?.(outcome.value.categoryId));
  });

  return (
    <TextPromptSheet
      visible={visible}
      onClose={onClose}
      onClosed={runPendingAction}
      title={t(category ? 'knowledge.categories.rename' : 'knowledge.categories.create')}
      label={t('knowledge.categories.name')}
      initialValue={category && getCategoryName(category)}
      submitLabel={t(category ? 'common.save' : 'knowledge.categories.createSubmit')}
      inputProps={{ maxLength: MAX_CATEGORY_NAME_LENGTH }}
      error={error}
      loading={submit.isPending}
      onSubmit={submit.run}
    />
  );
}

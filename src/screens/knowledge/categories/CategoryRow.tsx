import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../../core/knowledge/categories';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { useCategoryName } from '../../../state/useCategoryName';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import type { RowPosition } from '../../../ui/rowPosition';

type CategoryRowProps = RowPosition & { category: Category; onOpenMenu: () => void };

export function CategoryRow({ category, onOpenMenu, ...position }: CategoryRowProps) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const name = useCategoryName()(category);
  const move = useAction((offset: number) => knowledge.moveCategory(category.id, offset));

  return (
    <ListRow
      {...position}
      title={name}
      subtitle={t('knowledge.sourceCount', { count: category.sourceCount })}
      accessory={
        <>
          <IconButton
            icon={ChevronUp}
            color="secondaryText"
            label={t('knowledge.categories.moveUp', { name })}
            disabled={position.isFirst}
            onPress={() => move.run(-1)}
          />
          <IconButton
            icon={ChevronDown}
            color="secondaryText"
            label={t('knowledge.categories.moveDown', { name })}
            disabled={position.isLast}
            onPress={() => move.run(1)}
          />
          <IconButton
            icon={Ellipsis}
            label={t('knowledge.categories.options', { name })}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}

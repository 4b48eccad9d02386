import Folder from 'lucide-react-native/icons/folder';
import Library from 'lucide-react-native/icons/library-big';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { SOURCE_KIND_TILES } from '../../components/SourceKindTile';
import type { SearchScope } from '../../core/search/SearchScope';
import { useNewestSource } from '../../state/queries/chat';
import { useCategories } from '../../state/queries/knowledge';
import { useCategoryName } from '../../state/useCategoryName';

/** `label` is empty while the scope's category or source is loading. */
export function useScopeLabel(scope: SearchScope) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const { data: categories } = useCategories();
  const { data: source } = useNewestSource(scope, { enabled: scope.kind === 'source' });

  if (scope.kind === 'all') return { icon: Library, label: t('chat.scope.all'), isDeleted: false };
  if (scope.kind === 'source') {
    if (source === null) return { icon: FileText, label: t('chat.scope.deletedSource'), isDeleted: true };
    const icon = source ? SOURCE_KIND_TILES[source.kind].icon : FileText;
    return { icon, label: source?.title ?? '', isDeleted: false };
  }
  const category = categories?.find(({ id }) => id === scope.categoryId);
  if (categories && !category)
    return { icon: Folder, label: t('chat.scope.deletedCategory'), isDeleted: true };
  return { icon: Folder, label: category ? getCategoryName(category) : '', isDeleted: false };
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Source } from '../../../core/knowledge/sourceQueries';
import { useAppNavigation } from '../../../state/routes';
import { Chip } from '../../../ui/Chip';
import { ChipStrip } from '../../../ui/ChipStrip';
import { spacing } from '../../../ui/tokens';
import { useCategoryNameById } from '../useCategoryNameById';
import type { SourceSheetName } from './SourceSheets';

interface SourceChipsProps {
  source: Source;
  onOpenSheet: (sheet: SourceSheetName) => void;
}

/** The category and the topics. Place it in a 20-point gutter, under which it scrolls. */
export function SourceChips({ source, onOpenSheet }: SourceChipsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categoryName = useCategoryNameById(source.categoryId);

  return (
    <ChipStrip style={styles.strip}>
      <Chip
        variant="soft"
        icon={Folder}
        trailingIcon={ChevronDown}
        label={categoryName}
        aria-label={t('knowledge.detail.category', { name: categoryName })}
        onPress={() => onOpenSheet('category')}
      />
      {source.topics.map((topic) => (
        <Chip
          key={topic}
          icon={Hash}
          label={topic}
          onPress={() => navigation.navigate('SourceList', { topic })}
        />
      ))}
      <Chip icon={Pencil} label={t('knowledge.topics.edit')} onPress={() => onOpenSheet('topics')} />
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.xl },
});

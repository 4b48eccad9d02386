import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ModelSetupPrompt } from '../../../components/ModelSetupPrompt';
import { SOURCE_KIND_TILES } from '../../../components/SourceKindTile';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ImportResults } from '../import/ImportResults';

export function EmptyLibrary({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ImportResults />
      <EmptyState
        tiles={[SOURCE_KIND_TILES.pdf, SOURCE_KIND_TILES.recording, SOURCE_KIND_TILES.note]}
        title={t('knowledge.empty.title')}
        message={t('knowledge.empty.message')}
        actions={<Button icon={Plus} label={t('knowledge.addSource')} onPress={onAdd} />}
      />
      <ModelSetupPrompt set="language" />
    </>
  );
}

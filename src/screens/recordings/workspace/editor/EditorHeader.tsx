import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../ui/Button';
import { IconButton } from '../../../../ui/IconButton';
import { NavigationHeader } from '../../../../ui/NavigationHeader';
import type { TranscriptEditor } from './useTranscriptEditor';

/** `onFind` is omitted while the find bar is open. */
export function EditorHeader({ editor, onFind }: { editor: TranscriptEditor; onFind?: () => void }) {
  const { t } = useTranslation();
  return (
    <NavigationHeader
      leading="close"
      leadingLabel={t('workspace.editor.close')}
      title={t('workspace.editor.title')}
      onBack={editor.close}
      actions={
        <>
          {onFind && <IconButton icon={Search} label={t('workspace.find.open')} onPress={onFind} />}
          <Button
            size="compact"
            label={t('common.save')}
            disabled={!editor.hasChanges}
            loading={editor.save.isPending}
            onPress={() => editor.save.run()}
          />
        </>
      }
    />
  );
}

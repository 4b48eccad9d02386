import { useTranslation } from 'react-i18next';

import type { DraftTarget } from '../../core/knowledge/drafts';
import { useEditorContent } from '../../state/queries/knowledge';
import type { ScreenProps } from '../../state/routes';
import { TextEditor } from './editor/TextEditor';
import { SourceUnavailable } from './SourceUnavailable';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation();
  const { sourceId, categoryId, kind = 'note' } = route.params ?? {};
  const target: DraftTarget = sourceId ? { sourceId } : { newKind: kind, categoryId };
  const query = useEditorContent(target);
  if (!query.data?.saved) return <SourceUnavailable query={query} />;

  return (
    <TextEditor
      heading={t(`knowledge.editor.headings.${sourceId ? 'edit' : kind}`)}
      target={target}
      saved={query.data.saved}
      restoredDraft={query.data.draft}
    />
  );
}

import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft, DraftTarget } from '../../../core/knowledge/drafts';
import { useAdapters, useServices } from '../../../state/services';
import { useShowFailure } from '../../../state/useAction';
import { useToast } from '../../../ui/useToast';

/** The most typing that a kill can lose. */
const DRAFT_INTERVAL_MS = 500;

export interface TextEditorOptions {
  target: DraftTarget;
  saved: Draft;
  restoredDraft: Draft | null;
}

/** Holds the editor's text, and keeps a durable draft of it until it is saved or discarded. */
export function useTextEditor({ target, saved, restoredDraft }: TextEditorOptions) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const { haptics, errorReporter } = useAdapters();
  const showFailure = useShowFailure();
  const showToast = useToast();
  const [draft, setDraft] = useState(restoredDraft ?? saved);
  const pendingDraftRef = useRef<Draft | null>(null);
  const isChanged = ({ title, body }: Draft) => title !== saved.title || body !== saved.body;

  useEffect(() => () => void (pendingDraftRef.current = null), []);

  function storePendingDraft(): void {
    const pendingDraft = pendingDraftRef.current;
    pendingDraftRef.current = null;
    if (!pendingDraft) return;
    const write = isChanged(pendingDraft)
      ? knowledge.saveDraft(target, pendingDraft)
      : knowledge.deleteDraft(target);
    // The text is still in the editor, and Save shows the failure to the user.
    write.catch((error: unknown) => errorReporter.report(error, 'save source draft'));
  }

  function updateDraft(fields: Partial<Draft>): void {
    if (!pendingDraftRef.current) setTimeout(storePendingDraft, DRAFT_INTERVAL_MS);
    pendingDraftRef.current = { ...draft, ...fields };
    setDraft(pendingDraftRef.current);
  }

  function writeSource() {
    if ('sourceId' in target) return knowledge.updateSourceText(target.sourceId, draft);
    const options = { title: draft.title, categoryId: target.categoryId, isFromEditor: true };
    return target.newKind === 'note'
      ? knowledge.createNote({ ...options, body: draft.body })
      : knowledge.importText({ ...options, text: draft.body });
  }

  return {
    draft,
    hasChanges: isChanged(draft),
    updateDraft,
    /** Resolves with false, and shows why, if the text was not saved. */
    async saveText(): Promise<boolean> {
      storePendingDraft();
      const outcome = await writeSource();
      if (!outcome.ok) {
        showFailure(outcome.code);
        return false;
      }
      haptics.play('success');
      const isDuplicate = 'isDuplicate' in outcome.value && outcome.value.isDuplicate;
      showToast({
        message: t(isDuplicate ? 'knowledge.imports.duplicate' : 'knowledge.editor.saved'),
        tone: 'success',
      });
      return true;
    },
    discardText(): Promise<void> {
      pendingDraftRef.current = null;
      return knowledge.deleteDraft(target);
    },
  };
}

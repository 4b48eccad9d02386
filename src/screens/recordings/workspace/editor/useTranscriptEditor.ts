import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsavedChangesGuard } from '../../../../components/useUnsavedChangesGuard';
import type { Paragraph } from '../../../../core/recordings/paragraphStore';
import type { ParagraphEdits } from '../../../../core/transcripts/draftStore';
import { useAdapters, useServices } from '../../../../state/services';
import { useAction, useShowError, useShowFailure } from '../../../../state/useAction';
import { useToast } from '../../../../ui/useToast';

export type TranscriptEditor = ReturnType<typeof useTranscriptEditor>;

/** Holds the unsaved edits. Each one is also written to a draft, which `storedDraft` restores after a kill. */
export function useTranscriptEditor(
  recordingId: string,
  paragraphs: readonly Paragraph[],
  storedDraft: ParagraphEdits,
) {
  const { t } = useTranslation();
  const { transcripts } = useServices();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const showFailure = useShowFailure();
  const showError = useShowError();
  const [edits, setEdits] = useState(storedDraft);
  const isTextDifferent = useMemo(
    () => paragraphs.some(({ id, text }) => (edits[id] ?? text) !== text),
    [paragraphs, edits],
  );
  const [isEditing, setIsEditing] = useState(isTextDifferent);
  const hasChanges = isEditing && isTextDifferent;

  // Saved edits end when the query refetches. Otherwise they would hide a later change of their paragraphs.
  const [previousParagraphs, setPreviousParagraphs] = useState(paragraphs);
  if (paragraphs !== previousParagraphs) {
    setPreviousParagraphs(paragraphs);
    if (!isEditing) setEdits({});
  }

  const announceRestoredDraft = useEffectEvent(() => {
    if (hasChanges) showToast({ message: t('workspace.editor.draftRestored') });
  });
  useEffect(() => announceRestoredDraft(), []);

  // Stable, unlike `useAction`, so that a keystroke renders only its own paragraph.
  const applyEdits = useCallback(
    (newEdits: ParagraphEdits) => {
      setIsEditing(true);
      setEdits((earlierEdits) => ({ ...earlierEdits, ...newEdits }));
      transcripts
        .saveDraft(recordingId, newEdits)
        .catch((error: unknown) => showError(error, 'save transcript draft'));
    },
    [transcripts, recordingId, showError],
  );
  const changeText = useCallback(
    (paragraphId: string, text: string) => applyEdits({ [paragraphId]: text }),
    [applyEdits],
  );

  async function saveEdits(): Promise<boolean> {
    const outcome = await transcripts.saveEdits(recordingId, edits);
    if (!outcome.ok) {
      showFailure(outcome.code);
      return false;
    }
    // The edits stay, trimmed as they were saved, so that the old text does not show until the query refetches.
    setEdits(Object.fromEntries(Object.entries(edits).map(([id, text]) => [id, text.trim()])));
    setIsEditing(false);
    haptics.play('success');
    showToast({ message: t('workspace.editor.saved'), tone: 'success' });
    return true;
  }

  async function discardEdits(): Promise<void> {
    await transcripts.discardDraft(recordingId);
    setEdits({});
    setIsEditing(false);
  }

  const save = useAction(saveEdits);
  const discard = useAction(discardEdits);
  const { guardSheet, confirmLeave } = useUnsavedChangesGuard({
    hasChanges,
    onSave: saveEdits,
    onDiscard: discardEdits,
  });

  return {
    isEditing,
    edits,
    hasChanges,
    guardSheet,
    applyEdits,
    changeText,
    save,
    open: () => setIsEditing(true),
    // A draft can remain without changes, when an edit was typed and then reverted.
    close: () => confirmLeave(discard.run),
  };
}

import { useStore, type Atom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkspaceContent } from '../../../state/queries/workspace';
import type { RootRoutes } from '../../../state/routes';
import { useBackButton } from '../../../state/useBackButton';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/tokens';
import { useIsLandscapePhone } from '../../../ui/useIsLandscapePhone';
import { EditorHeader } from './editor/EditorHeader';
import { FindBar } from './editor/FindBar';
import { useTranscriptEditor } from './editor/useTranscriptEditor';
import { useTranscriptFind } from './editor/useTranscriptFind';
import { WorkspaceHeader } from './header/WorkspaceHeader';
import { HighlightsTab } from './highlights/HighlightsTab';
import { PlayerBar } from './player/PlayerBar';
import { TranscriptTab } from './transcript/TranscriptTab';
import { EmptyJobTranscript } from './transcription/EmptyJobTranscript';
import { JobStatus } from './transcription/JobStatus';
import { TranscribePanel } from './transcription/TranscribePanel';
import { useCompletionAnnouncement } from './transcription/useCompletionAnnouncement';

type WorkspaceView = 'transcript' | 'highlights' | 'transcribeAgain';

interface WorkspaceProps {
  content: WorkspaceContent;
  params: RootRoutes['Workspace'];
  positionMsAtom: Atom<number>;
}

export function Workspace({
  content: { recording, job, paragraphs, draft },
  params,
  positionMsAtom,
}: WorkspaceProps) {
  const { id: recordingId, durationMs, transcriptStatus } = recording;
  const { t } = useTranslation();
  const store = useStore();
  const isLandscapePhone = useIsLandscapePhone();
  const editor = useTranscriptEditor(recordingId, paragraphs, draft);
  const find = useTranscriptFind({ paragraphs, edits: editor.edits, params, onEdit: editor.applyEdits });
  const [selectedView, setSelectedView] = useState<WorkspaceView>('transcript');
  useCompletionAnnouncement(transcriptStatus);

  const hasTranscript = paragraphs.length > 0;
  const isFinished = hasTranscript && transcriptStatus === 'done';
  const isFullHeight = editor.isEditing || find.isOpen;
  const view = isFinished && !isFullHeight ? selectedView : 'transcript';
  const openFind = () => find.open(store.get(positionMsAtom));
  const showTranscript = () => setSelectedView('transcript');

  function getBackAction() {
    if (find.isOpen) return find.close;
    if (editor.isEditing) return editor.close;
    return view === 'transcribeAgain' ? showTranscript : undefined;
  }
  useBackButton(getBackAction());

  function renderContent() {
    if (view === 'highlights') return <HighlightsTab recordingId={recordingId} />;
    if (view === 'transcribeAgain') {
      const replacement = {
        editedCount: paragraphs.filter(({ edited }) => edited).length,
        onClose: showTranscript,
      };
      return <TranscribePanel recording={recording} replacement={replacement} />;
    }
    if (hasTranscript)
      return <TranscriptTab {...{ recordingId, paragraphs, positionMsAtom, isFinished, editor, find }} />;
    if (!job) return <TranscribePanel recording={recording} />;
    return <EmptyJobTranscript hasFailed={job.failureCode !== null} />;
  }

  const player = (
    <PlayerBar
      recordingId={recordingId}
      durationMs={durationMs}
      positionMsAtom={positionMsAtom}
      isCompact={isFullHeight}
      isInFooter={isLandscapePhone}
      onEdit={isFinished ? editor.open : undefined}
    />
  );

  return (
    <Screen background="surface" bottomInset={isLandscapePhone} footer={isLandscapePhone && player}>
      {editor.isEditing && <EditorHeader editor={editor} onFind={find.isOpen ? undefined : openFind} />}
      {find.isOpen && <FindBar find={find} canReplace={isFinished} />}
      {!isFullHeight && (
        <WorkspaceHeader
          recording={recording}
          hasTranscript={hasTranscript}
          isFinished={isFinished}
          onFind={() => {
            showTranscript();
            openFind();
          }}
          onTranscribeAgain={() => setSelectedView('transcribeAgain')}
        />
      )}
      {isFinished && !isFullHeight && view !== 'transcribeAgain' && (
        <SegmentedControl
          options={[
            { value: 'transcript', label: t('workspace.tabs.transcript') },
            { value: 'highlights', label: t('workspace.tabs.highlights') },
          ]}
          value={view}
          onChange={setSelectedView}
          style={styles.tabs}
        />
      )}
      {job && <JobStatus recordingId={recordingId} durationMs={durationMs} job={job} />}
      <View style={styles.content}>{renderContent()}</View>
      {!isLandscapePhone && player}
      {editor.guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.sm },
  content: { flex: 1 },
});

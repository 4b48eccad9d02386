import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

type ConversationScope =
  { kind: 'all' } | { kind: 'category'; categoryId: string } | { kind: 'source'; sourceId: string };

export type PaywallReason = 'chatQuestions' | 'translations' | 'transcriptionLength';

export type TabRoutes = {
  Knowledge: undefined;
  Chat: undefined;
  Recordings: undefined;
  Translate: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `requiredSet` is the set that the interrupted action needs. */
  ModelSetup: { requiredSet?: 'speech' | 'language' | 'imageText' } | undefined;
  Paywall: { reason?: PaywallReason } | undefined;
  SourceList: { categoryId: string } | { topic: string };
  Categories: undefined;
  /** The offsets are a range of the body to mark and scroll to. */
  SourceDetail: { sourceId: string; pageNumber?: number; startOffset?: number; endOffset?: number };
  /** Edits the body of `sourceId`, or creates a source of `kind`. */
  NoteEditor: { sourceId?: string; categoryId?: string; kind?: 'note' | 'text' } | undefined;
  Conversation: { threadId?: string; scope?: ConversationScope } | undefined;
  Recorder: undefined;
  /** `query` opens the find bar with that text. */
  Workspace: { recordingId: string; startMs?: number; autoplay?: boolean; query?: string };
  TranslationHistory: undefined;
  Settings: undefined;
  Storage: undefined;
  Backup: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}

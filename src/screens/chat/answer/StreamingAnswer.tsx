import type { TFunction } from 'i18next';
import { atom, useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceKindTile } from '../../../components/SourceKindTile';
import type { AnswerProgress } from '../../../core/chat/Turn';
import { useServices } from '../../../state/services';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { AnswerText } from './AnswerText';
import { PassageCard } from './PassageCard';

const MAX_CARD_COUNT = 4;

function describeProgress(t: TFunction, progress: AnswerProgress | undefined): string {
  if (!progress || progress.phase === 'searching') return t('chat.progress.searching');
  const { phase, passages, section } = progress;
  if (section && section.count > 1)
    return t('chat.progress.section', { number: section.number, total: section.count });
  if (phase === 'writing') return t('chat.progress.writing');
  return passages.length > 0
    ? t('chat.progress.reading', { count: passages.length })
    : t('chat.progress.thinking');
}

/** Keeps the last progress after the answer ends, until the stored answer has been read and replaces it. */
function useAnswerProgress(threadId: string): AnswerProgress | undefined {
  const { progressAtom } = useServices().chat;
  const progress = useAtomValue(
    useMemo(() => atom((get) => get(progressAtom)[threadId]), [progressAtom, threadId]),
  );
  const [lastProgress, setLastProgress] = useState(progress);
  if (progress && progress !== lastProgress) setLastProgress(progress);
  return lastProgress;
}

/** The only subscriber to the streamed text, so nothing else renders again while it arrives. */
export function StreamingAnswer({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const progress = useAnswerProgress(threadId);
  const description = describeProgress(t, progress);
  const passages = progress?.text === '' ? progress.passages.slice(0, MAX_CARD_COUNT) : [];

  useAnnouncement(description);

  return (
    <>
      <AnswerText text={progress?.text ?? ''} />
      <View style={styles.status}>
        <Spinner label={description} />
        <Text variant="secondary" weight="medium" color="secondaryText" style={styles.description}>
          {description}
        </Text>
      </View>
      <View style={styles.passages}>
        {passages.map((passage) => (
          <PassageCard
            {...passage}
            key={passage.chunkId}
            leading={<SourceKindTile kind={passage.sourceKind} size={24} />}
            title={passage.sourceTitle}
            excerpt={passage.text}
            excerptLineCount={2}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
  passages: { gap: spacing.sm },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceKindTile } from '../../../components/SourceKindTile';
import type { Citation } from '../../../core/chat/Turn';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/tokens';
import { CitationNumber } from './CitationNumber';
import { formatCitation } from './formatCitation';
import { PassageCard } from './PassageCard';
import { useOpenCitation } from './useOpenCitation';

/** More cards would push the answer off a phone screen. */
const COLLAPSED_CARD_COUNT = 2;

interface CitationListProps {
  citations: readonly Citation[];
  /** False for passages that no marker refers to. */
  isNumbered: boolean;
}

export function CitationList({ citations, isNumbered }: CitationListProps) {
  const { t } = useTranslation();
  const openCitation = useOpenCitation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCitations = isExpanded ? citations : citations.slice(0, COLLAPSED_CARD_COUNT);
  if (citations.length === 0) return null;

  return (
    <View style={styles.list}>
      {visibleCitations.map((citation) => {
        const { number, source } = citation;
        const description = formatCitation(t, citation);
        return (
          <PassageCard
            {...citation}
            key={number}
            leading={
              isNumbered || !source ? (
                <CitationNumber number={number} isDeleted={!source} />
              ) : (
                <SourceKindTile kind={source.kind} size={24} />
              )
            }
            title={source?.title ?? description}
            excerptLineCount={3}
            isPlayable={Boolean(source?.recordingId)}
            label={isNumbered ? t('chat.citation.label', { number, source: description }) : description}
            onPress={() => openCitation(citation)}
          />
        );
      })}
      {visibleCitations.length < citations.length && (
        <Button
          variant="plain"
          size="compact"
          label={t('chat.citation.showAll', { total: citations.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.showAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  showAll: { marginLeft: -spacing.xs, marginVertical: -spacing.xs },
});

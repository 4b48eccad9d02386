import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Source } from '../../../core/knowledge/sourceQueries';
import type { TextRange } from '../../../core/text/TextRange';
import { ContentScrollView } from '../../../ui/ContentScrollView';
import { EmptyState } from '../../../ui/EmptyState';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/tokens';
import { useIsShortScreen } from '../../../ui/useIsShortScreen';
import { CitedPassageCard } from './CitedPassageCard';
import { PagesWithoutTextNotice } from './PagesWithoutTextNotice';
import { PdfPages } from './PdfPages';
import { RelatedSources } from './RelatedSources';
import { SourceChips } from './SourceChips';
import { SourceHeading } from './SourceHeading';
import type { SourceSheetName } from './SourceSheets';
import { TextReader } from './TextReader';
import { TextStatusNotice } from './TextStatusNotice';

const TABS = ['pages', 'text', 'related'] as const;

interface PdfSourceContentProps {
  source: Source;
  filePath: string;
  citedPageNumber: number | undefined;
  markedRange: TextRange | null;
  onOpenSheet: (sheet: SourceSheetName) => void;
  onEditText: () => void;
}

export function PdfSourceContent({
  source,
  filePath,
  citedPageNumber,
  markedRange,
  onOpenSheet,
  onEditText,
}: PdfSourceContentProps) {
  const { t } = useTranslation();
  // The menu also leads to the category and the topics, so a short screen gives their row to the pages.
  const isShortScreen = useIsShortScreen();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pages');
  const [pageNumber, setPageNumber] = useState(citedPageNumber ?? 1);
  const hasText = source.textStatus !== 'none';
  const tabs = TABS.map((value) => ({ value, label: t(`knowledge.detail.tabs.${value}`) }));

  return (
    <>
      <View style={styles.controls}>
        {!isShortScreen && <SourceChips source={source} onOpenSheet={onOpenSheet} />}
        {hasText && <SegmentedControl options={tabs} value={tab} onChange={setTab} />}
        <TextStatusNotice source={source} onEditText={onEditText} />
        {hasText && !citedPageNumber && <PagesWithoutTextNotice sourceId={source.id} />}
      </View>
      {tab === 'pages' && (
        <PdfPages source={source} filePath={filePath} pageNumber={pageNumber} onPageChange={setPageNumber} />
      )}
      {tab === 'pages' && markedRange && citedPageNumber !== undefined && (
        <CitedPassageCard
          sourceId={source.id}
          pageNumber={citedPageNumber}
          range={markedRange}
          onPress={() => setTab('text')}
        />
      )}
      {tab === 'text' && (
        <TextReader
          source={source}
          markedRange={markedRange}
          header={
            <View style={styles.heading}>
              <SourceHeading source={source} />
            </View>
          }
        />
      )}
      {tab === 'related' && (
        <ContentScrollView contentContainerStyle={styles.related}>
          <RelatedSources
            sourceId={source.id}
            emptyState={
              <EmptyState
                icon={Network}
                tone="neutral"
                title={t('knowledge.detail.noRelatedTitle')}
                message={t('knowledge.detail.noRelatedMessage')}
              />
            }
          />
        </ContentScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  heading: { paddingVertical: spacing.sm },
  related: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});

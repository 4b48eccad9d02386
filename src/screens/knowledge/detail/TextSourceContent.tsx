import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Source } from '../../../core/knowledge/sourceQueries';
import type { TextRange } from '../../../core/text/TextRange';
import { useAppNavigation } from '../../../state/routes';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { RelatedSources } from './RelatedSources';
import { SourceChips } from './SourceChips';
import { SourceHeading } from './SourceHeading';
import { ImagePreview } from './SourceImage';
import type { SourceSheetName } from './SourceSheets';
import { TextReader } from './TextReader';
import { TextStatusNotice } from './TextStatusNotice';

interface TextSourceContentProps {
  source: Source;
  markedRange: TextRange | null;
  onOpenSheet: (sheet: SourceSheetName) => void;
  onEditText: () => void;
  onEnlargeImage: () => void;
}

function RecordingLink({ recordingId }: { recordingId: string | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (recordingId === null)
    return <Notice tone="neutral" message={t('knowledge.notices.recordingDeleted')} />;
  return (
    <Button
      variant="outline"
      icon={AudioLines}
      label={t('knowledge.detail.openRecording')}
      onPress={() => navigation.navigate('Workspace', { recordingId })}
    />
  );
}

/** The content of every kind of source but a PDF. */
export function TextSourceContent({
  source,
  markedRange,
  onOpenSheet,
  onEditText,
  onEnlargeImage,
}: TextSourceContentProps) {
  const { t } = useTranslation();
  return (
    <TextReader
      source={source}
      markedRange={markedRange}
      header={
        <View style={styles.header}>
          <SourceHeading source={source} />
          <SourceChips source={source} onOpenSheet={onOpenSheet} />
          {source.kind === 'recording' && <RecordingLink recordingId={source.recordingId} />}
          {source.filePath !== null && <ImagePreview filePath={source.filePath} onPress={onEnlargeImage} />}
          <TextStatusNotice source={source} onEditText={onEditText} />
        </View>
      }
      footer={
        <RelatedSources
          sourceId={source.id}
          heading={
            <Text
              heading
              variant="secondary"
              weight="semibold"
              color="secondaryText"
              style={styles.relatedHeading}
            >
              {t('knowledge.detail.related')}
            </Text>
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  relatedHeading: { paddingTop: spacing.xxxl },
});

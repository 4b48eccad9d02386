import Quote from 'lucide-react-native/icons/quote';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '../../../../components/LoadErrorState';
import { useHighlights } from '../../../../state/queries/workspace';
import { useFormatters } from '../../../../state/useFormatters';
import { Button } from '../../../../ui/Button';
import { LoadingState } from '../../../../ui/LoadingState';
import { ScrollingEmptyState } from '../../../../ui/ScrollingEmptyState';
import { ProgressCard } from '../ProgressCard';
import { HighlightList } from './HighlightList';
import { useGenerateHighlights } from './useGenerateHighlights';

export function HighlightsTab({ recordingId }: { recordingId: string }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { data: highlights, isError, refetch } = useHighlights(recordingId);
  const { progress, generate, cancel } = useGenerateHighlights(recordingId);
  const isGenerating = progress !== undefined;

  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (!highlights) return <LoadingState variant="text" />;

  if (highlights.length === 0 && !isGenerating) {
    return (
      <ScrollingEmptyState
        icon={Quote}
        title={t('workspace.highlights.emptyTitle')}
        message={t('workspace.highlights.emptyMessage')}
        actions={<Button icon={Sparkles} label={t('workspace.highlights.generate')} onPress={generate} />}
      />
    );
  }

  return (
    <>
      {isGenerating && (
        <ProgressCard
          title={t('workspace.highlights.generating', { percent: formatPercent(progress) })}
          progress={progress}
          cancelLabel={t('common.cancel')}
          onCancel={cancel}
        />
      )}
      {highlights.length > 0 ? (
        <HighlightList highlights={highlights} isGenerating={isGenerating} onGenerate={generate} />
      ) : (
        <LoadingState variant="text" />
      )}
    </>
  );
}

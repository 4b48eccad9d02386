import type { Citation } from '../../../core/chat/Turn';
import { useAppNavigation } from '../../../state/routes';
import { useServices } from '../../../state/services';
import { useAction, useShowFailure } from '../../../state/useAction';

/** Returns a function that plays the cited moment, or opens the source at the cited page or passage. */
export function useOpenCitation(): (citation: Citation) => void {
  const navigation = useAppNavigation();
  const { chat } = useServices();
  const showFailure = useShowFailure();

  return useAction(async (citation: Citation) => {
    const { source, startMs, pageNumber } = citation;
    if (!source) return showFailure('source_deleted');
    if (source.recordingId !== null && startMs !== null) {
      return navigation.navigate('Workspace', { recordingId: source.recordingId, startMs, autoplay: true });
    }
    // A PDF's text cannot be edited, so its stored offset holds without reading the body.
    const position =
      pageNumber === null
        ? await chat.locateCitation(citation)
        : {
            pageNumber,
            startOffset: citation.startOffset,
            endOffset: citation.startOffset + citation.excerpt.length,
          };
    navigation.navigate('SourceDetail', { sourceId: source.id, ...position });
  }).run;
}

import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewer, PdfViewerProps } from '../../ports/PdfViewer';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

export function createPdfViewer(resolveUri: (relativePath: string) => string): PdfViewer {
  return function NativePdfViewer({
    path,
    password,
    initialPageNumber,
    backgroundColor,
    ...handlers
  }: PdfViewerProps) {
    return (
      <Pdf
        // Unlike the text extractor, this library percent-decodes the URI.
        source={{ uri: resolveUri(path) }}
        password={password ?? ''}
        // The native view jumps whenever this changes, so it never follows the visible page.
        page={initialPageNumber}
        fitPolicy={FIT_WIDTH}
        maxScale={MAX_SCALE}
        // The default indicator is an unthemed "0.00%".
        renderActivityIndicator={() => <ActivityIndicator />}
        style={{ flex: 1, backgroundColor }}
        onPageChanged={(pageNumber) => handlers.onPageChange(pageNumber)}
        onPressLink={handlers.onLinkPress}
        onError={handlers.onError}
      />
    );
  };
}

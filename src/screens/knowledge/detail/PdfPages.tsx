import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWebUrl } from '../../../core/knowledge/links';
import type { Source } from '../../../core/knowledge/sourceQueries';
import { useAdapters, useServices } from '../../../state/services';
import { useShowFailure } from '../../../state/useAction';
import { useOpenUrl } from '../../../state/useOpenUrl';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { ScrollingEmptyState } from '../../../ui/ScrollingEmptyState';
import { useTheme } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { LockedPdf } from './LockedPdf';

interface PdfPagesProps {
  source: Source;
  filePath: string;
  pageNumber: number;
  onPageChange: (pageNumber: number) => void;
}

export function PdfPages({ source, filePath, pageNumber, onPageChange }: PdfPagesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfViewer, errorReporter } = useAdapters();
  const { knowledge } = useServices();
  const openUrl = useOpenUrl();
  const showFailure = useShowFailure();
  const [initialPageNumber] = useState(pageNumber);
  const [password, setPassword] = useState(knowledge.getPdfPassword(source.id));
  const [hasFailed, setHasFailed] = useState(false);

  if (source.isPasswordProtected && password === null)
    return <LockedPdf source={source} onUnlock={setPassword} />;
  if (hasFailed) {
    return (
      <ScrollingEmptyState
        icon={FileX}
        tone="danger"
        title={t('knowledge.detail.viewerErrorTitle')}
        message={t('knowledge.detail.viewerErrorMessage')}
        actions={<Button variant="soft" label={t('common.retry')} onPress={() => setHasFailed(false)} />}
      />
    );
  }

  return (
    <View style={[styles.viewer, { backgroundColor: colors.fill }]}>
      <PdfViewer
        path={filePath}
        password={password}
        initialPageNumber={initialPageNumber}
        backgroundColor={colors.fill}
        onPageChange={onPageChange}
        // A document can hold a link of any scheme, including one that acts in another app.
        onLinkPress={(url) => (isWebUrl(url) ? openUrl(url) : showFailure('link_unsupported'))}
        onError={(error) => {
          errorReporter.report(error, 'PDF viewer');
          setHasFailed(true);
        }}
      />
      <View style={styles.position}>
        <Badge
          tone="solid"
          label={t('knowledge.detail.pagePosition', { pageNumber, pageCount: source.pageCount })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: 1 },
  position: { position: 'absolute', top: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});

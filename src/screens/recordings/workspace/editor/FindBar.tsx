import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSearchable } from '../../../../core/transcripts/findAndReplace';
import { useFormatters } from '../../../../state/useFormatters';
import { Button } from '../../../../ui/Button';
import { Chip } from '../../../../ui/Chip';
import { IconButton } from '../../../../ui/IconButton';
import { SearchField } from '../../../../ui/SearchField';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/tokens';
import { ReplaceRow } from './ReplaceRow';
import type { TranscriptFind } from './useTranscriptFind';

export function FindBar({ find, canReplace }: { find: TranscriptFind; canReplace: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isReplaceVisible, setIsReplaceVisible] = useState(false);
  const hasMatches = find.matchCount > 0;
  const summary = hasMatches
    ? t('workspace.find.position', {
        position: formatNumber(find.activeIndex + 1),
        total: formatNumber(find.matchCount),
      })
    : t('workspace.find.noMatches');

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SearchField
          autoFocus={find.query === ''}
          label={t('workspace.find.open')}
          value={find.query}
          onChangeText={find.setQuery}
          onSubmitEditing={() => find.moveBy(1)}
          submitBehavior="submit"
          style={styles.grow}
        />
        <Button variant="plain" size="compact" label={t('common.done')} onPress={find.close} />
      </View>
      {isReplaceVisible && <ReplaceRow find={find} />}
      <View style={[styles.row, styles.options]}>
        <Chip
          label={t('workspace.find.wholeWords')}
          selected={find.isWholeWord}
          onPress={find.toggleWholeWord}
        />
        {canReplace && (
          <IconButton
            icon={Replace}
            size={34}
            iconSize={18}
            variant={isReplaceVisible ? 'soft' : 'filled'}
            label={t('workspace.find.showReplace')}
            aria-expanded={isReplaceVisible}
            onPress={() => setIsReplaceVisible(!isReplaceVisible)}
          />
        )}
        <View style={styles.navigation}>
          <Text tabular variant="secondary" color="secondaryText" aria-live="polite">
            {isSearchable(find) ? summary : null}
          </Text>
          <IconButton
            icon={ChevronUp}
            label={t('workspace.find.previous')}
            disabled={!hasMatches}
            onPress={() => find.moveBy(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('workspace.find.next')}
            disabled={!hasMatches}
            onPress={() => find.moveBy(1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  options: { flexWrap: 'wrap', gap: 0 },
  grow: { flex: 1 },
  navigation: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

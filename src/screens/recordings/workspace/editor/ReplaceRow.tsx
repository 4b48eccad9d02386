import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../ui/Button';
import { TextInput } from '../../../../ui/TextInput';
import { useTheme } from '../../../../ui/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../../ui/tokens';
import { useToast } from '../../../../ui/useToast';
import type { TranscriptFind } from './useTranscriptFind';

export function ReplaceRow({ find }: { find: TranscriptFind }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const [replacement, setReplacement] = useState('');
  const hasMatches = find.matchCount > 0;

  function replaceAll(): void {
    find.replaceAll(replacement);
    find.close();
    showToast({ message: t('workspace.find.replaced', { count: find.matchCount }) });
  }

  return (
    <View style={styles.row}>
      <TextInput
        autoFocus={hasMatches}
        autoCapitalize="none"
        autoCorrect={false}
        label={t('workspace.find.replaceWith')}
        placeholder={t('workspace.find.replaceWith')}
        value={replacement}
        onChangeText={setReplacement}
        style={[styles.input, { backgroundColor: colors.fill }]}
      />
      <Button
        variant="plain"
        size="compact"
        label={t('workspace.find.replace')}
        disabled={!hasMatches}
        onPress={() => find.replaceActive(replacement)}
      />
      <Button
        variant="soft"
        size="compact"
        label={t('workspace.find.replaceAll')}
        disabled={!hasMatches}
        onPress={replaceAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  input: {
    flexGrow: 1,
    width: 100,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
});

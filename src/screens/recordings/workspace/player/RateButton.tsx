import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PLAYBACK_RATES } from '../../../../core/playback/playbackState';
import { useServices } from '../../../../state/services';
import { useFormatters } from '../../../../state/useFormatters';
import { OptionSheet } from '../../../../ui/OptionSheet';
import { Pressable } from '../../../../ui/Pressable';
import { Text } from '../../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../../ui/tokens';
import { MAX_PLAYER_FONT_SCALE } from './playerLayout';

export function RateButton() {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { formatNumber } = useFormatters();
  const rate = useAtomValue(playback.rateAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatRate = (value: number) => t('workspace.player.speedValue', { rate: formatNumber(value) });

  return (
    <>
      <Pressable
        aria-label={t('workspace.player.speedButton', { rate: formatNumber(rate) })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Text tabular weight="semibold" maxFontSizeMultiplier={MAX_PLAYER_FONT_SCALE}>
          {formatRate(rate)}
        </Text>
      </Pressable>
      <OptionSheet<number>
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('workspace.player.speed')}
        options={PLAYBACK_RATES.map((value) => ({ value, label: formatRate(value) }))}
        selectedValue={rate}
        onSelect={playback.setRate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

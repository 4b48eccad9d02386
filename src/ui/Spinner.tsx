import { ActivityIndicator } from 'react-native';
import { useUiLabels } from './labels';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

type SpinnerProps = { size?: 'small' | 'large'; color?: ColorName; label?: string };

export function Spinner({ size = 'small', color = 'accent', label }: SpinnerProps) {
  const { colors } = useTheme();
  const labels = useUiLabels();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label ?? labels.loading}
      size={size}
      color={colors[color]}
    />
  );
}

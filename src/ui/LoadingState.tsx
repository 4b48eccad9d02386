import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GroupedRow } from './GroupedRow';
import { useUiLabels } from './labels';
import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';
import { radii, spacing } from './tokens';

const ROW_TITLE_WIDTHS = ['70%', '55%', '80%', '60%'] as const;
const TEXT_LINE_WIDTHS = ['45%', '100%', '94%', '98%', '88%', '62%'] as const;

type LoadingStateProps = { variant?: 'list' | 'text'; label?: string; style?: StyleProp<ViewStyle> };

/** Skeleton rows or text lines, in the gutters of the content that replaces them. */
export function LoadingState({ variant = 'list', label, style }: LoadingStateProps) {
  const labels = useUiLabels();
  return (
    <View accessible role="progressbar" aria-label={label ?? labels.loading} style={[styles[variant], style]}>
      {variant === 'text' ? (
        TEXT_LINE_WIDTHS.map((width) => <Skeleton key={width} width={width} />)
      ) : (
        <ListGroup>
          {ROW_TITLE_WIDTHS.map((width) => (
            <GroupedRow key={width}>
              <View style={styles.row}>
                <Skeleton width={40} height={40} radius={radii.tile} />
                <View style={styles.lines}>
                  <Skeleton width={width} />
                  <Skeleton width="40%" height={10} />
                </View>
              </View>
            </GroupedRow>
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  text: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

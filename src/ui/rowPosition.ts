import type { ViewStyle } from 'react-native';
import { radii } from './tokens';

/** A row's position in its group. A row on its own is both first and last. */
export type RowPosition = { isFirst?: boolean; isLast?: boolean };

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

export function getRowCornerStyle({ isFirst, isLast }: RowPosition): ViewStyle {
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;
  return {
    overflow: 'hidden',
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}

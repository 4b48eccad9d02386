import { createContext } from 'react';
import type { ViewProps } from 'react-native';

type RowActions = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> & { isSwiping?: boolean };

/** Carries SwipeableRow's accessibility action to the row's focusable element, where it must be declared. */
export const RowActionsContext = createContext<RowActions>({});

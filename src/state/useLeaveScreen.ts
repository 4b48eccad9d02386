import { useAppNavigation } from './routes';

/**
 * Returns a function that goes back unless the user has already left. After an awaited call, a plain `goBack`
 * would remove whichever screen is on top by then.
 */
export function useLeaveScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

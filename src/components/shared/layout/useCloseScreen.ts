import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';

const CLOSE_ACTION = { ...StackActions.pop(), isProgrammatic: true };

/**
 * Returns a function that closes the calling screen, for use after a request. By then the user may
 * have moved on, and `goBack` would close whichever screen is in front.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const route = useRoute();

  return () => {
    const stack = navigation.getState();
    if (!stack?.routes.some(({ key }) => key === route.key)) return;
    navigation.dispatch({ ...CLOSE_ACTION, source: route.key, target: stack.key });
  };
}

/** Whether `action` comes from Back or a notification tap, and not from the screen's own code. */
export function isUserNavigation(action: NavigationAction): boolean {
  return ['GO_BACK', 'POP', 'RESET'].includes(action.type) && !('isProgrammatic' in action);
}

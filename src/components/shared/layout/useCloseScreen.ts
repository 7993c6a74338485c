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

/** Whether `action` comes from the back button or gesture, and not from the screen's own code. */
export function isBackGesture(action: NavigationAction): boolean {
  return action.type === 'GO_BACK' || (action.type === 'POP' && !('isProgrammatic' in action));
}

import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen, for use after a request. By then the user may
 * have moved on, and `goBack` would close whichever screen is in front.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const route = useRoute();

  return () =>
    navigation.dispatch({
      ...StackActions.pop(),
      source: route.key,
      target: navigation.getState()?.key,
    });
}

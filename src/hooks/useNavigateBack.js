import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes to the previous screen, or to the first route when there is none. */
export function useNavigateBack() {
  const navigation = useNavigation();
  return function navigateBack() {
    // A second tap arrives while this screen is already closing.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  };
}

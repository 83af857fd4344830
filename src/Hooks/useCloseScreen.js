import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes back only if this screen is still on top. Use it
 * after an `await`: by then, `goBack` could close a screen that the user moved on to.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};

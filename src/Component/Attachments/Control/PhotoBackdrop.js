import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../../Context/ThemeContext';

/** Fills its parent with black, and centres its children in the dark palette whatever the theme. */
const PhotoBackdrop = ({ children }) => (
  <ThemeProvider mode="dark">
    <View style={styles.backdrop}>{children}</View>
  </ThemeProvider>
);

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});

export default PhotoBackdrop;

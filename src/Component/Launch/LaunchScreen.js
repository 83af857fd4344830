import { StatusBar, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../Control/AppText';
import Button from '../../Control/Button';
import Logo from '../../Control/Logo';
import { restoreSession } from '../../Controller/Session/sessionLifecycle';
import { useStyles } from '../../Hooks/useStyles';
import { spacing } from '../../Themes';

/** Continues the native launch screen while the stored session loads. */
const LaunchScreen = ({ hasFailed }) => {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo />
      {hasFailed && (
        <>
          <AppText color="onPrimary" align="center">
            Kelpie couldn’t read what is saved on this phone.
          </AppText>
          <Button
            variant="secondary"
            title="Try again"
            onPress={() => dispatch(restoreSession())}
          />
        </>
      )}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.xl,
      backgroundColor: palette.primary,
    },
  });

export default LaunchScreen;

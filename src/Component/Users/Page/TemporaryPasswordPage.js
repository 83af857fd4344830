import { TEMPORARY_PASSWORD_HOURS } from '@kelpie/rules/users/authSchemas';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import Screen from '../../../Control/Screen';
import { selectServerUrl } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';

/** Drawn in place of the screen that got the password, which keeps it out of the navigation state. */
const TemporaryPasswordPage = ({ user, temporaryPassword, onDone }) => {
  const serverUrl = useSelector(selectServerUrl);

  return (
    <Screen
      title="Sign-in details"
      subtitle={user.name}
      leading="none"
      footer={<Button title="Done" onPress={onDone} />}
    >
      <Card style={styles.passwordCard}>
        <AppText variant="caption" color="muted">
          Temporary password
        </AppText>
        <AppText selectable variant="title" align="center">
          {temporaryPassword}
        </AppText>
      </Card>
      <Banner
        isInline
        tone="warning"
        icon="eye-outline"
        title="Shown only once"
        message="Pass it on in person or by text. Don’t email it, as their sign-in codes go to that inbox."
      />
      <Card isList>
        <ListRow icon="email-outline" title={user.email} subtitle="Email" />
        <Divider />
        <ListRow
          icon="server-outline"
          title={serverUrl}
          subtitle="Server address"
        />
      </Card>
      <AppText color="muted">
        The password works for {TEMPORARY_PASSWORD_HOURS} hours. They choose
        their own when they sign in.
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  passwordCard: { alignItems: 'center', paddingVertical: spacing.xl },
});

export default TemporaryPasswordPage;

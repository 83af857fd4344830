import { credentialsSchema } from '@kelpie/rules/users/authSchemas';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import EmailField from '../../../Control/EmailField';
import FormField from '../../../Control/FormField';
import ListRow from '../../../Control/ListRow';
import { requestSignInCode } from '../../../Controller/Session/signIn';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';
import { selectServerUrl } from '../../../Redux/selectors';
import SignInFrame from './SignInFrame';

/** `onChangeServer` is given only when the build does not fix the server's address. */
const CredentialsStep = ({ onChangeServer }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const serverUrl = useSelector(selectServerUrl);
  const wasExpired = useSelector(state => state.session.wasExpired);
  const lastEmail = useSelector(state => state.device.lastEmail);
  const { control, handleSubmit, setError, setFocus } = useSchemaForm(
    credentialsSchema,
    {
      email: lastEmail,
      password: '',
    },
  );

  const [submitCredentials, isSubmitting] = useSingleFlight(
    handleSubmit(async credentials => {
      // The next screen's KeyboardAvoidingView misses a keyboard that is already open.
      Keyboard.dismiss();
      try {
        const challengeId = await dispatch(requestSignInCode(credentials));
        navigation.navigate('SignInCode', { challengeId });
      } catch ({ message }) {
        setError('password', { message });
      }
    }),
  );

  return (
    <SignInFrame
      title="Sign in"
      footer={
        <Button
          title="Continue"
          isLoading={isSubmitting}
          onPress={submitCredentials}
        />
      }
    >
      {wasExpired && (
        <Banner
          isInline
          icon="information-outline"
          title="You were signed out"
          message="Sign in again to carry on. Any unsent work is still on this phone."
        />
      )}
      <FormField
        control={control}
        name="email"
        as={EmailField}
        label="Email"
        autoComplete="username"
        enterKeyHint="next"

        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        isSecure
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitCredentials()}
      />
      <AppText variant="caption" color="muted">
        Forgotten your password? An admin can reset it.
      </AppText>
      {onChangeServer && (
        <ListRow
          icon="server-outline"
          title="Change server"
          titleColor="link"
          titleVariant="bodyMedium"
          subtitle={serverUrl}
          onPress={onChangeServer}
        />
      )}
    </SignInFrame>
  );
};

export default CredentialsStep;

import { CODE_LENGTH } from '@kelpie/rules/users/authSchemas';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../Control/Button';
import ErrorText from '../../Control/ErrorText';
import {
  clearCredentials,
  requestNewSignInCode,
  verifySignInCode,
} from '../../Controller/Session/signIn';
import { useSingleFlight } from '../../Hooks/useSingleFlight';
import { spacing } from '../../Themes';
import { showSuccessToast } from '../../Utils/toast';
import CodeField from './Control/CodeField';
import SignInFrame from './Page/SignInFrame';

const SignInCodeScreen = ({ navigation, route }) => {
  const { challengeId } = route.params;
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => () => dispatch(clearCredentials()), [dispatch]);

  const changeCode = newCode => {
    setCode(newCode);
    setErrorMessage(null);
  };

  const [submitCode, isSubmitting] = useSingleFlight(async () => {
    if (code.length < CODE_LENGTH) {
      setErrorMessage(`Enter all ${CODE_LENGTH} digits`);
      return;
    }
    try {
      await dispatch(verifySignInCode({ challengeId, code }));
    } catch (error) {
      setErrorMessage(error.message);
    }
  });

  const sendNewCode = async () => {
    try {
      navigation.setParams({
        challengeId: await dispatch(requestNewSignInCode()),
      });
      changeCode('');
      showSuccessToast('New code sent', 'Use the code in the newest email.');
    } catch (error) {
      setErrorMessage(error.message);
    }
  };

  return (
    <SignInFrame
      title="Enter your code"
      message={`We emailed you a ${CODE_LENGTH}-digit code.`}
      onBack={navigation.goBack}
      footer={
        <Button title="Sign in" isLoading={isSubmitting} onPress={submitCode} />
      }
    >
      <CodeField
        autoFocus
        value={code}
        hasError={errorMessage !== null}
        onChange={changeCode}
        onSubmitEditing={submitCode}
      />
      <View style={styles.statusRow}>
        <ErrorText message={errorMessage} style={styles.error} />
        <Button
          variant="text"
          title="Send a new code"
          onPress={sendNewCode}
          style={styles.resend}
        />
      </View>
    </SignInFrame>
  );
};

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  error: { maxWidth: '100%' },
  resend: { marginLeft: 'auto' },
});

export default SignInCodeScreen;

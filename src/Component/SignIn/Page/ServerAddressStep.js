import { serverAddressSchema } from '@kelpie/rules/serverAddress';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import { connectToServer } from '../../../Controller/Session/connectToServer';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';
import { selectServerUrl } from '../../../Redux/selectors';
import SignInFrame from './SignInFrame';

const NO_SERVER_MESSAGE =
  'No Kelpie server answered there. Check the address and your connection';

const ServerAddressStep = ({ onDone }) => {
  const dispatch = useDispatch();
  const currentUrl = useSelector(selectServerUrl);
  const { control, handleSubmit, setError } = useSchemaForm(
    serverAddressSchema,
    {
      serverUrl: currentUrl ?? '',
    },
  );

  const [submitAddress, isSubmitting] = useSingleFlight(
    handleSubmit(async ({ serverUrl }) => {
      try {
        await dispatch(connectToServer(serverUrl));
        onDone();
      } catch ({ code, message }) {
        setError('serverUrl', {
          message: code === 'unreachable' ? NO_SERVER_MESSAGE : message,
        });
      }
    }),
  );

  return (
    <SignInFrame
      title="Connect to your business"
      message="Your admin can tell you the address of your Kelpie server."
      onBack={currentUrl ? onDone : undefined}
      footer={
        <Button
          title="Connect"
          isLoading={isSubmitting}
          onPress={submitAddress}
        />
      }
    >
      <FormField
        control={control}
        name="serverUrl"
        label="Server address"
        placeholder="jobs.example.com.au"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitAddress()}
      />
    </SignInFrame>
  );
};

export default ServerAddressStep;

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../Hooks/useServices';
import { selectServerUrl } from '../../Redux/selectors';
import CredentialsStep from './Page/CredentialsStep';
import ServerAddressStep from './Page/ServerAddressStep';

const SignInScreen = () => {
  const { config } = useServices();
  const serverUrl = useSelector(selectServerUrl);
  const [isChangingServer, setIsChangingServer] = useState(false);

  if (!serverUrl || isChangingServer) {
    return <ServerAddressStep onDone={() => setIsChangingServer(false)} />;
  }
  return (
    <CredentialsStep
      onChangeServer={
        config.serverUrl ? undefined : () => setIsChangingServer(true)
      }
    />
  );
};

export default SignInScreen;

import { listUsers } from '../../../API/UserAPI';
import QueryState from '../../../Control/QueryState';
import Screen from '../../../Control/Screen';
import { useServerData } from '../../../Hooks/useServerData';

/** Renders the screen `children(user)`. It reads the list of users, which the phone already holds. */
const UserLoader = ({ userId, children }) => {
  const query = useServerData(listUsers);
  const user = query.data?.items.find(({ id }) => id === userId);

  if (user) {
    return children(user);
  }
  return (
    <Screen title="User">
      <QueryState
        query={{ ...query, data: undefined }}
        errorTitle="Couldn’t load this user"
      />
    </Screen>
  );
};

export default UserLoader;

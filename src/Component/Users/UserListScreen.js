import { useState } from 'react';
import { listUsers } from '../../API/UserAPI';
import DataList from '../../Control/DataList';
import EmptyState from '../../Control/EmptyState';
import FloatingButton from '../../Control/FloatingButton';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SearchField from '../../Control/SearchField';
import SyncBanner from '../../Control/SyncBanner';
import { useServerData } from '../../Hooks/useServerData';
import UserCard from './Items/UserCard';

const filterUsers = (users, searchText) => {
  const term = searchText.trim().toLowerCase();
  return users.filter(({ name, email }) =>
    `${name} ${email}`.toLowerCase().includes(term),
  );
};

const UserListScreen = ({ navigation }) => {
  const query = useServerData(listUsers);
  const [searchText, setSearchText] = useState('');

  const renderUser = ({ item: user }) => (
    <UserCard
      user={user}
      onPress={() => navigation.navigate('User', { userId: user.id })}
    />
  );

  return (
    <Screen
      title="Users"
      isScrollable={false}
      banner={<SyncBanner />}
      toolbar={
        <SearchField
          placeholder="Name or email"
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <QueryState query={query} errorTitle="Couldn’t load the users">
        {({ items }) => (
          <DataList
            data={filterUsers(items, searchText)}
            renderItem={renderUser}
            onRefresh={query.refetch}
            hasFloatingButton
            empty={
              <EmptyState
                icon="account-search-outline"
                title="Nobody matches"
                message="Try another name, or add them with the + button."
              />
            }
          />
        )}
      </QueryState>
      <FloatingButton
        label="Add user"
        onPress={() => navigation.navigate('NewUser')}
      />
    </Screen>
  );
};

export default UserListScreen;

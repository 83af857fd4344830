import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../Control/Button';
import OptionSheet from '../../Control/OptionSheet';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { selectIsAdmin } from '../../Redux/selectors';
import CustomerHistory from './Page/CustomerHistory';
import { useCustomer } from './useCustomer';

const MENU_OPTIONS = [
  { value: 'EditCustomer', label: 'Edit customer', icon: 'pencil-outline' },
  {
    value: 'MergeCustomer',
    label: 'Merge with a duplicate',
    icon: 'call-merge',
  },
];

const CustomerScreen = ({ navigation, route }) => {
  const query = useCustomer(route.params.customerId);
  const isAdmin = useSelector(selectIsAdmin);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openScreen = name => {
    const customer = { ...query.data, tickets: undefined };
    navigation.navigate(name, { customer });
  };

  const action = isAdmin
    ? {
        icon: 'dots-vertical',
        label: 'More actions',
        onPress: () => setIsMenuOpen(true),
      }
    : {
        icon: 'pencil-outline',
        label: 'Edit customer',
        onPress: () => openScreen('EditCustomer'),
      };

  return (
    <Screen
      title="Customer"
      actions={[query.data && action]}
      banner={<SyncBanner />}
      isScrollable={false}
      footer={
        query.data && (
          <Button
            title="New ticket"
            icon="plus"
            onPress={() => openScreen('NewTicket')}
          />
        )
      }
    >
      <QueryState query={query} errorTitle="Couldn’t load this customer">
        {() => <CustomerHistory query={query} />}
      </QueryState>
      <OptionSheet
        isVisible={isMenuOpen}
        title={query.data?.name}
        options={MENU_OPTIONS}
        onSelect={openScreen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
};

export default CustomerScreen;

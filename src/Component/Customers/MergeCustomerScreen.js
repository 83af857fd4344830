import { useState } from 'react';
import { mergeCustomers } from '../../API/CustomerAPI';
import AppText from '../../Control/AppText';
import Card from '../../Control/Card';
import DataList from '../../Control/DataList';
import EmptyState from '../../Control/EmptyState';
import Screen from '../../Control/Screen';
import SearchField from '../../Control/SearchField';
import SyncBanner from '../../Control/SyncBanner';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useConfirm } from '../../Hooks/useConfirm';
import { useCustomerSearch } from '../../Hooks/useCustomerSearch';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { useSingleFlight } from '../../Hooks/useSingleFlight';
import { showSuccessToast } from '../../Utils/toast';
import CustomerRow from './Items/CustomerRow';

/** Finds a duplicate of the route param `customer`, and merges it into that customer. */
const MergeCustomerScreen = ({ route }) => {
  const { customer } = route.params;
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const requestMerge = useServerWrite(mergeCustomers);
  const [searchText, setSearchText] = useState(customer.name.split(' ')[0]);
  const search = useCustomerSearch(searchText);

  const [mergeDuplicate, isMerging] = useSingleFlight(async duplicate => {
    const isConfirmed = await confirm({
      title: `Merge ${duplicate.name} into ${customer.name}?`,
      message: `Their tickets and any later email go to ${customer.name}, whose details are kept. This can’t be undone.`,
      confirmLabel: 'Merge',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await requestMerge({
        customerId: customer.id,
        mergedCustomerId: duplicate.id,
      }))
    ) {
      showSuccessToast('Customers merged');
      closeScreen();
    }
  });

  return (
    <Screen
      title="Merge customers"
      subtitle={`Keeping ${customer.name}`}
      banner={<SyncBanner />}
      isScrollable={false}
      toolbar={
        <>
          <AppText>Choose the duplicate.</AppText>
          <SearchField
            label="Search customers"
            placeholder="Name, phone or email"
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
    >
      <DataList
        data={search.customers.filter(({ id }) => id !== customer.id)}
        renderItem={({ item }) => (
          <Card isList>
            <CustomerRow
              customer={item}
              isDisabled={isMerging}
              onPress={() => mergeDuplicate(item)}
            />
          </Card>
        )}
        empty={
          search.isLoading ? null : (
            <EmptyState
              icon="account-search-outline"
              title="No other customer found"
              message={
                search.error?.message ??
                'Search by name, phone number or email address.'
              }
            />
          )
        }
        isLoadingMore={search.isLoading || search.isLoadingMore || isMerging}
        onLoadMore={search.loadMore}
      />
    </Screen>
  );
};

export default MergeCustomerScreen;

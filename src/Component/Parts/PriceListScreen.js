import { useState } from 'react';
import EmptyState from '../../Control/EmptyState';
import FloatingButton from '../../Control/FloatingButton';
import Screen from '../../Control/Screen';
import SearchField from '../../Control/SearchField';
import SyncBanner from '../../Control/SyncBanner';
import PriceItemList from './Control/PriceItemList';
import PriceItemSheet from './Page/PriceItemSheet';

const NO_ITEMS = {
  icon: 'tag-multiple-outline',
  title: 'No prices yet',
  message:
    'Add your call-out fee and the parts that you fit most. Anyone can put them on a ticket, quote or invoice.',
};

const NO_MATCHES = {
  icon: 'magnify',
  title: 'No matching items',
  message: 'Try another word or code.',
};

const PriceListScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const [editedItem, setEditedItem] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = item => {
    setEditedItem(item);
    setIsSheetOpen(true);
  };

  const openImport = () =>
    navigation.navigate('Import', { kindName: 'prices' });

  return (
    <Screen
      title="Price list"
      subtitle="Prices are before GST"
      actions={[
        {
          icon: 'file-upload-outline',
          label: 'Import prices',
          onPress: openImport,
        },
      ]}
      banner={<SyncBanner />}
      toolbar={
        <SearchField
          label="Search the price list"
          value={query}
          onChange={setQuery}
        />
      }
      isScrollable={false}
    >
      <PriceItemList
        query={query}
        hasFloatingButton
        empty={
          query ? (
            <EmptyState {...NO_MATCHES} />
          ) : (
            <EmptyState
              {...NO_ITEMS}
              action={{ title: 'Import a CSV file', onPress: openImport }}
            />
          )
        }
        onSelect={openSheet}
      />
      <FloatingButton label="Add an item" onPress={() => openSheet(null)} />
      <PriceItemSheet
        item={editedItem}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};

export default PriceListScreen;

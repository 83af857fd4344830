import { useState } from 'react';
import AppText from '../../Control/AppText';
import Button from '../../Control/Button';
import RowSection from '../../Control/RowSection';
import Screen from '../../Control/Screen';
import SearchField from '../../Control/SearchField';
import SectionTitle from '../../Control/SectionTitle';
import SyncBanner from '../../Control/SyncBanner';
import { queuePart } from '../../Controller/Billing/parts';
import { useAction } from '../../Hooks/useAction';
import { useTicket } from '../../Hooks/useTicket';
import { formatTicketLabel } from '../../Utils/formatTicketNumber';
import PriceItemList from './Control/PriceItemList';
import PartSummary from './Items/PartSummary';
import PartSheet from './Page/PartSheet';

const PartsScreen = ({ route }) => {
  const { ticketId } = route.params;
  const ticket = useTicket(ticketId);
  const runAction = useAction();
  const [query, setQuery] = useState('');
  const [chosenItem, setChosenItem] = useState(null);
  const parts = ticket?.parts.filter(part => part.syncState !== 'failed') ?? [];

  const savePart = async values => {
    const isSaved = await runAction(queuePart(ticketId, values));
    if (isSaved) {
      setQuery('');
    }
    return isSaved;
  };

  const header = (
    <>
      <RowSection
        title="On this ticket"
        items={query ? [] : parts}
        renderRow={part => <PartSummary part={part} />}
      />
      <SectionTitle>Price list, before GST</SectionTitle>
    </>
  );

  return (
    <Screen
      title="Parts"
      subtitle={formatTicketLabel(ticket)}
      banner={<SyncBanner />}
      toolbar={
        <SearchField
          label="Search the price list"
          value={query}
          onChange={setQuery}
        />
      }
      isScrollable={false}
      footer={
        <Button
          title="Add an unlisted part"
          icon="plus"
          onPress={() => setChosenItem({ description: query })}
        />
      }
    >
      <PriceItemList
        // Returns to the top of the list, where a new part is shown.
        key={parts.length}
        query={query}
        header={header}
        empty={
          <AppText color="muted">
            {query
              ? 'No matches. Try another word, or add it as an unlisted part.'
              : 'The price list is empty. An admin can fill it from Profile.'}
          </AppText>
        }
        onSelect={setChosenItem}
      />
      <PartSheet
        item={chosenItem}
        onSubmit={savePart}
        onClose={() => setChosenItem(null)}
      />
    </Screen>
  );
};

export default PartsScreen;

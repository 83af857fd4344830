import { useState } from 'react';
import { listBlockedSenders, unblockSender } from '../../API/MailboxAPI';
import Button from '../../Control/Button';
import Card from '../../Control/Card';
import DataList from '../../Control/DataList';
import EmptyState from '../../Control/EmptyState';
import FloatingButton from '../../Control/FloatingButton';
import ListRow from '../../Control/ListRow';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useServerData } from '../../Hooks/useServerData';
import { useServerWrite } from '../../Hooks/useServerWrite';
import BlockSenderSheet from './Page/BlockSenderSheet';

const BlockedSendersScreen = () => {
  const query = useServerData(listBlockedSenders);
  const writeUnblock = useServerWrite(unblockSender);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const renderSender = ({ item: { id, email } }) => (
    <Card isList>
      <ListRow
        title={email}
        trailing={
          <Button
            title="Unblock"
            aria-label={`Unblock ${email}`}
            variant="text"
            onPress={() => writeUnblock({ blockedSenderId: id })}
          />
        }
      />
    </Card>
  );

  return (
    <Screen
      title="Blocked senders"
      banner={<SyncBanner />}
      isScrollable={false}
    >
      <QueryState query={query} errorTitle="Couldn’t load blocked senders">
        {({ items }) => (
          <DataList
            data={items}
            renderItem={renderSender}
            onRefresh={query.refetch}
            hasFloatingButton
            empty={
              <EmptyState
                icon="email-off-outline"
                title="Nobody is blocked"
                message="Choose “Mark as spam” in a ticket’s menu, or add an address here."
              />
            }
          />
        )}
      </QueryState>
      <FloatingButton
        label="Block a sender"
        onPress={() => setIsSheetOpen(true)}
      />
      <BlockSenderSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};

export default BlockedSendersScreen;

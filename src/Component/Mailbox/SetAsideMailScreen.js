import { useState } from 'react';
import { setAsideMailsEndpoint } from '../../API/MailboxAPI';
import DataList from '../../Control/DataList';
import EmptyState from '../../Control/EmptyState';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useServerList } from '../../Hooks/useServerList';
import SetAsideMailRow from './Items/SetAsideMailRow';
import SetAsideMailSheet from './Page/SetAsideMailSheet';

const SetAsideMailScreen = () => {
  const query = useServerList(setAsideMailsEndpoint);
  const [selectedMail, setSelectedMail] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openMail = mail => {
    setSelectedMail(mail);
    setIsSheetOpen(true);
  };

  return (
    <Screen title="Set-aside mail" banner={<SyncBanner />} isScrollable={false}>
      <QueryState query={query} errorTitle="Couldn’t load set-aside mail">
        {mails => (
          <DataList
            data={mails}
            renderItem={({ item }) => (
              <SetAsideMailRow mail={item} onPress={() => openMail(item)} />
            )}
            onRefresh={query.refetch}
            onLoadMore={query.loadMore}
            isLoadingMore={query.isLoadingMore}
            empty={
              <EmptyState
                icon="email-check-outline"
                title="Nothing is set aside"
                message="An email that can’t become a ticket waits here for you."
              />
            }
          />
        )}
      </QueryState>
      {selectedMail && (
        <SetAsideMailSheet
          mail={selectedMail}
          isVisible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default SetAsideMailScreen;

import { useState } from 'react';
import { listSetAsideMails } from '../../API/MailboxAPI';
import ServerListScreen from '../../Control/ServerListScreen';
import { useServerList } from '../../Hooks/useServerList';
import SetAsideMailRow from './Items/SetAsideMailRow';
import SetAsideMailSheet from './Page/SetAsideMailSheet';

const SetAsideMailScreen = () => {
  const query = useServerList(listSetAsideMails);
  const [selectedMail, setSelectedMail] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openMail = mail => {
    setSelectedMail(mail);
    setIsSheetOpen(true);
  };

  return (
    <ServerListScreen
      title="Set-aside mail"
      query={query}
      errorTitle="Couldn’t load set-aside mail"
      renderItem={({ item }) => (
        <SetAsideMailRow mail={item} onPress={() => openMail(item)} />
      )}
      empty={{
        icon: 'email-check-outline',
        title: 'Nothing is set aside',
        message: 'An email that can’t become a ticket waits here for you.',
      }}
    >
      {selectedMail && (
        <SetAsideMailSheet
          mail={selectedMail}
          isVisible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ServerListScreen>
  );
};

export default SetAsideMailScreen;

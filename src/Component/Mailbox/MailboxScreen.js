import { MAX_INBOUND_MAIL_MEGABYTES } from '@kelpie/rules/mail/mailLimits';
import { getMailbox, sendTestMail } from '../../API/MailboxAPI';
import AppText from '../../Control/AppText';
import Button from '../../Control/Button';
import Card from '../../Control/Card';
import Divider from '../../Control/Divider';
import ListRow from '../../Control/ListRow';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useServerData } from '../../Hooks/useServerData';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { showSuccessToast } from '../../Utils/toast';
import MailboxStatus from './Page/MailboxStatus';

const MailboxScreen = ({ navigation }) => {
  const query = useServerData(getMailbox);
  const writeTest = useServerWrite(sendTestMail);

  const handleTest = async () => {
    const result = await writeTest();
    if (result) {
      showSuccessToast('Test email sent', `Check the inbox of ${result.to}`);
    }
  };

  return (
    <Screen
      title="Mailbox"
      banner={<SyncBanner />}
      onRefresh={query.refetch}
      footer={
        <Button title="Send me a test email" icon="send" onPress={handleTest} />
      }
    >
      <QueryState query={query} errorTitle="Couldn’t load the mailbox">
        {mailbox => (
          <>
            <MailboxStatus mailbox={mailbox} />
            <Card isList>
              <ListRow
                icon="email-alert-outline"
                title="Set-aside mail"
                value={mailbox.setAsideCount || 'None'}
                onPress={() => navigation.navigate('SetAsideMail')}
              />
              <Divider />
              <ListRow
                icon="email-off-outline"
                title="Blocked senders"
                onPress={() => navigation.navigate('BlockedSenders')}
              />
            </Card>
            <AppText variant="caption" color="muted">
              An email that can’t be read, is over {MAX_INBOUND_MAIL_MEGABYTES}{' '}
              MB or is from a blocked sender is set aside whole.
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default MailboxScreen;

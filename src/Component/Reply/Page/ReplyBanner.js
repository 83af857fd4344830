import Banner from '../../../Control/Banner';
import SyncBanner from '../../../Control/SyncBanner';

/** Says why the reply can't be sent yet, if it can't. */
const ReplyBanner = ({ ticket }) => (
  <>
    <SyncBanner />
    {!ticket && (
      <Banner
        tone="danger"
        icon="clipboard-off-outline"
        message="This ticket was deleted or reassigned, so this reply can’t be sent. Your draft is kept."
      />
    )}
    {ticket?.number === null && (
      <Banner
        icon="cloud-upload-outline"
        message="You can send this once the new ticket has synced."
      />
    )}
  </>
);

export default ReplyBanner;

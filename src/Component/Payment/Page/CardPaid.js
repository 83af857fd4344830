import Banner from '../../../Control/Banner';
import AmountCard from '../../Invoice/Control/AmountCard';
import MailStatusCard from '../../Invoice/Control/MailStatusCard';
import ResultFrame from '../Control/ResultFrame';

const CardPaid = ({ ticket, payment, frame }) => (
  <ResultFrame frame={frame}>
    <Banner
      isInline
      tone="success"
      icon="check-circle-outline"
      title="Card payment succeeded"
    />
    <AmountCard
      label="Paid by card"
      cents={payment.amountCents}
      color="success"
    />
    <MailStatusCard ticket={ticket} documentId={payment.id} />
  </ResultFrame>
);

export default CardPaid;

import Banner from '../../../Control/Banner';
import AmountCard from '../../Invoice/Control/AmountCard';
import ResultFrame from '../Control/ResultFrame';

const CardPaid = ({ payment, frame }) => (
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
  </ResultFrame>
);

export default CardPaid;

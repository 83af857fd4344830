import Tabs from '../../../Control/Tabs';
import { useConfirmDiscard } from '../../../Hooks/useConfirmDiscard';
import { useDiscardGuard } from '../../../Hooks/useDiscardGuard';
import AccountFrame from './AccountFrame';

/** The Payment screen around one tab. While `isDirty`, it asks before the tab is left. Other props go to Screen. */
const PaymentFrame = ({
  tabs,
  tab,
  onTabChange,
  isDirty = false,
  ...frameProps
}) => {
  const confirmDiscard = useConfirmDiscard();
  useDiscardGuard(isDirty);

  const changeTab = async nextTab => {
    if (nextTab !== tab && (!isDirty || (await confirmDiscard()))) {
      onTabChange(nextTab);
    }
  };

  return (
    <AccountFrame
      title="Payment"
      toolbar={<Tabs options={tabs} value={tab} onChange={changeTab} />}

      {...frameProps}
    />
  );
};

export default PaymentFrame;

import { StyleSheet } from 'react-native';
import Tabs from '../../../Control/Tabs';
import { useConfirmDiscard } from '../../../Hooks/useConfirmDiscard';
import { useDiscardGuard } from '../../../Hooks/useDiscardGuard';
import { useDoubleTapGuard } from '../../../Hooks/useDoubleTapGuard';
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
  // The footer's button appears where the one that opened it was.
  const isGuarded = useDoubleTapGuard();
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
      footerStyle={isGuarded && styles.inert}
      {...frameProps}
    />
  );
};

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

export default PaymentFrame;

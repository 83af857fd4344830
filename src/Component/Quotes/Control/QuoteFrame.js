import { StyleSheet } from 'react-native';
import Screen from '../../../Control/Screen';
import SyncBanner from '../../../Control/SyncBanner';
import { useDoubleTapGuard } from '../../../Hooks/useDoubleTapGuard';
import { formatTicketLabel } from '../../../Utils/formatTicketNumber';

/** A Screen about a quote on `ticket`. */
const QuoteFrame = ({ ticket, ...screenProps }) => {
  // The footer's button emails the customer, and can appear under the tap that opened it.
  const isGuarded = useDoubleTapGuard();

  return (
    <Screen
      subtitle={formatTicketLabel(ticket)}
      banner={<SyncBanner />}
      footerStyle={isGuarded && styles.inert}
      {...screenProps}
    />
  );
};

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

export default QuoteFrame;

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import BarButton from '../../../Control/BarButton';
import AttachButton from '../../Attachments/Control/AttachButton';

/** The sticky bar under the timeline. */
const TicketFooter = ({ ticket }) => {
  const navigation = useNavigation();

  const openScreen = route =>
    navigation.navigate(route, { ticketId: ticket.id });

  return (
    <View style={styles.bar}>
      <BarButton
        icon="reply-outline"
        title="Reply"
        onPress={() => openScreen('Reply')}
      />
      <BarButton
        icon="note-edit-outline"
        title="Note"
        onPress={() => openScreen('Note')}
      />
      <AttachButton ticket={ticket} />
      <BarButton
        icon="clock-plus-outline"
        title="Log time"
        onPress={() => openScreen('TimeLog')}
      />
      <BarButton
        icon="cash-multiple"
        title="Payment"
        onPress={() => openScreen('Payment')}
      />
    </View>
  );
};

const styles = StyleSheet.create({ bar: { flexDirection: 'row' } });

export default TicketFooter;

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnread } from '../../Redux/pushSlice';

/** The header action that opens the notification list. */
export const useNotificationBell = () => {
  const navigation = useNavigation();
  const unreadCount = useSelector(state => selectUnread(state).length);

  return {
    icon: 'bell-outline',
    label: 'Notifications',
    badge: unreadCount,
    onPress: () => navigation.navigate('Notifications'),
  };
};

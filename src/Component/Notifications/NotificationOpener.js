import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { markReadSilently } from '../../Controller/Push/unreadNotifications';
import { selectIsSessionReady } from '../../Redux/selectors';

/** Opens the screen of a tapped notification or link, after sign-in if need be. */
const NotificationOpener = ({ request, clearRequest }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSessionReady = useSelector(selectIsSessionReady);

  useEffect(() => {
    if (!request || !isSessionReady) {
      return;
    }
    clearRequest();
    if (request.route) {
      navigation.navigate(request.route.name, request.route.params);
    }
    if (request.notificationId) {
      dispatch(markReadSilently([request.notificationId]));
    }
  }, [request, clearRequest, isSessionReady, navigation, dispatch]);

  return null;
};

export default NotificationOpener;

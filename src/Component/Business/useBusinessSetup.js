import { isBusinessSetUp } from '@kelpie/rules/business/businessSchemas';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  selectBusiness,
  selectHasSynced,
  selectIsAdmin,
} from '../../Redux/selectors';

const selectNeedsSetup = state =>
  selectIsAdmin(state) &&
  selectHasSynced(state) &&
  !isBusinessSetUp(selectBusiness(state));

/** Opens Business settings, once per launch, for an admin whose business has no details yet. */
export const useBusinessSetup = () => {
  const navigation = useNavigation();
  const needsSetup = useSelector(selectNeedsSetup);

  useEffect(() => {
    if (needsSetup) {
      navigation.navigate('Business');
    }
  }, [navigation, needsSetup]);
};

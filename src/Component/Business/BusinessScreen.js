import { useSelector } from 'react-redux';
import EmptyState from '../../Control/EmptyState';
import Screen from '../../Control/Screen';
import { selectBusiness } from '../../Redux/selectors';
import BusinessForm from './Page/BusinessForm';

const TITLE = 'Business settings';

const BusinessScreen = () => {
  const business = useSelector(selectBusiness);

  if (!business) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="cloud-sync-outline"
          title="Not on this phone yet"
          message="The settings appear once this phone has synced. Check your connection."
        />
      </Screen>
    );
  }
  return <BusinessForm title={TITLE} business={business} />;
};

export default BusinessScreen;

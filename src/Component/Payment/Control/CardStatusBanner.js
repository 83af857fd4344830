import Banner from '../../../Control/Banner';

function getBannerProps({ isDeclined, isReachable }) {
  if (!isReachable) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      title: 'Can’t check the payment',
      message: 'The customer can still pay.',
    };
  }
  if (isDeclined) {
    return {
      tone: 'danger',
      icon: 'credit-card-remove-outline',
      title: 'Declined',
      message: 'They can try another card.',
    };
  }
  return {
    tone: 'brand',
    icon: 'progress-clock',
    title: 'Waiting for the payment…',
  };
}

const CardStatusBanner = props => (
  <Banner isInline {...getBannerProps(props)} />
);

export default CardStatusBanner;

import clamp from 'lodash/clamp';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../../Control/AppText';
import Touchable from '../../../Control/Touchable';
import { radii, spacing } from '../../../Themes';
import { openLink } from '../../../Utils/contactLinks';

const MIN_CODE_SIZE = 150;
const MAX_CODE_SIZE = 240;
// The height of everything else on the Card tab.
const RESERVED_HEIGHT = 540;

const PaymentQrCode = ({ url }) => {
  const { height } = useWindowDimensions();
  const size = clamp(height - RESERVED_HEIGHT, MIN_CODE_SIZE, MAX_CODE_SIZE);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label="QR code of the payment link"
        style={styles.quietZone}
      >
        <QRCode value={url} size={size} />
      </View>
      <AppText align="center">Scan to pay on your own phone</AppText>
      <Touchable
        role="link"
        aria-label="Open the payment link"
        style={styles.link}
        onPress={() => openLink(url)}
      >
        <AppText
          variant="bodyMedium"
          color="link"
          align="center"
          numberOfLines={1}
        >
          {url.replace(/^\w+:\/\//, '')}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { width: MAX_CODE_SIZE + 2 * spacing.xl },
  // A scanner needs dark on white with a white margin, in the dark theme too.
  quietZone: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: 'white',
  },
  link: { justifyContent: 'center' },
});

export default PaymentQrCode;

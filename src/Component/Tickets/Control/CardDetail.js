import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Icon from '../../../Control/Icon';

/** An icon and one line of secondary text. Renders nothing without `text`. */
const CardDetail = ({ icon, text, style }) =>
  text ? (
    <View style={[styles.detail, style]}>
      <Icon name={icon} size={16} color="muted" />
      <AppText
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  ) : null;

const styles = StyleSheet.create({
  detail: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  text: { flexShrink: 1 },
});

export default CardDetail;

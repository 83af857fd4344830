import { StyleSheet } from 'react-native';
import { spacing } from '../Themes';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';

/** A labelled box that shows `text` and opens a chooser when tapped. Its accessible name is "label, text". */
const ButtonField = ({
  label,
  text,
  placeholder = 'Choose',
  icon = 'menu-down',
  error,
  hint,
  onPress,
  style,
}) => (
  <FieldFrame label={label} error={error} hint={hint} style={style}>
    <Touchable
      aria-label={`${label}, ${text || placeholder}`}
      onPress={onPress}
      style={styles.button}
    >
      <AppText color={text ? 'text' : 'muted'} style={styles.text}>
        {text || placeholder}
      </AppText>
      <Icon name={icon} size={22} color="muted" />
    </Touchable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  text: { flex: 1 },
});

export default ButtonField;

import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import { useTheme } from '../../../Hooks/useTheme';
import { MIN_TARGET_SIZE, radii } from '../../../Themes';

const getInitials = name =>
  name
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

const UserAvatar = ({ user }) => {
  const { tones } = useTheme().palette;
  const { background, text } = user.active ? tones.brand : tones.neutral;

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      <AppText variant="heading" color={text} allowFontScaling={false}>
        {getInitials(user.name)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default UserAvatar;

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../Hooks/useTheme';

/** A decorative Material Design icon. `color` is a palette key or a colour value. */
const Icon = ({ name, size = 24, color = 'text', style }) => {
  const { palette } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color] ?? color}
      style={style}
    />
  );
};

export default Icon;

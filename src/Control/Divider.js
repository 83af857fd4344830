import { Divider as RneuiDivider } from '@rneui/themed';
import { useTheme } from '../Hooks/useTheme';

/** A line between rows. */
const Divider = ({ style }) => {
  const { palette } = useTheme();

  return <RneuiDivider color={palette.line} width={1} style={style} />;
};

export default Divider;

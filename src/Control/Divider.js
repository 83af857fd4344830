import { Divider as RneuiDivider } from '@rneui/themed';
import { useTheme } from '../Hooks/useTheme';

/** A line between rows. */
const Divider = () => {
  const { palette } = useTheme();

  return <RneuiDivider color={palette.line} width={1} />;
};

export default Divider;

import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../../Hooks/useStyles';
import { spacing } from '../../../Themes';

/** The row that holds the timer's controls, with a line on its `edge`: 'top' or 'bottom'. */
const TimerFrame = ({ edge = 'bottom', children }) => {
  const styles = useStyles(createStyles);

  return <View style={[styles.frame, styles[edge]]}>{children}</View>;
};

const createStyles = palette =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    top: { borderTopWidth: 1 },
    bottom: { borderBottomWidth: 1 },
  });

export default TimerFrame;

import { StyleSheet, View } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { radii, shadows, spacing } from '../Themes';
import Touchable from './Touchable';

const EDGE_WIDTH = 4;

/** A bordered panel, tappable when given `onPress`. `isList` drops the vertical padding for rows. */
const Card = ({ edgeColor, isList, style, children, ...containerProps }) => {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        isList && styles.list,
        edgeColor && styles.withEdge,
        style,
      ]}
      {...containerProps}
    >
      {edgeColor && (
        <View style={[styles.edge, { backgroundColor: edgeColor }]} />
      )}
      {children}
    </Container>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    card: {
      gap: spacing.xs,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: radii.card,
      backgroundColor: palette.card,
      boxShadow: shadows.card,
    },
    list: { gap: 0, paddingVertical: 0 },
    withEdge: { overflow: 'hidden', paddingLeft: spacing.md + EDGE_WIDTH },
    edge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: EDGE_WIDTH,
    },
  });

export default Card;

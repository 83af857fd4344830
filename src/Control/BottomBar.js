import { StyleSheet, View } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import BarButton from './BarButton';

/** The tab navigator's bar. Each route names its icon in `options.icon`. */
const BottomBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <BarButton
          key={route.key}
          role="tab"
          aria-selected={index === state.index}
          icon={descriptors[route.key].options.icon}
          title={route.name}
          isMuted={index !== state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
  });

export default BottomBar;

import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import Icon from '../../../Control/Icon';
import Touchable from '../../../Control/Touchable';
import { spacing } from '../../../Themes';
import TimerClock from './TimerClock';
import TimerFrame from './TimerFrame';

/** A tappable clock over its `caption`, beside "Stop and save". */
const RunningTimer = ({ timer, caption, edge, onPress, onStop }) => (
  <TimerFrame edge={edge}>
    <Touchable onPress={onPress} style={styles.clock}>
      <Icon name="timer-outline" color="link" />
      <View style={styles.half}>
        <TimerClock start={timer.start} variant="title" />
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </Touchable>
    <Button title="Stop and save" onPress={onStop} style={styles.half} />
  </TimerFrame>
);

const styles = StyleSheet.create({
  clock: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  half: { flex: 1 },
});

export default RunningTimer;

import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import Icon from '../../../Control/Icon';
import Touchable from '../../../Control/Touchable';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../Themes';
import TimerClock from './TimerClock';
import TimerFrame from './TimerFrame';

/** A tappable clock over its `caption`, beside "Stop and save". */
const RunningTimer = ({ timer, caption, edge, onPress, onStop }) => (
  <TimerFrame edge={edge}>
    <Touchable onPress={onPress} style={styles.clock}>
      <Icon name="timer-outline" color="link" />
      <View style={styles.texts}>
        <TimerClock
          start={timer.start}
          variant="title"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {caption}
        </AppText>
      </View>
    </Touchable>
    <Button
      title="Stop and save"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      onPress={onStop}
      style={styles.button}
    />
  </TimerFrame>
);

const styles = StyleSheet.create({
  clock: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  button: { minWidth: '45%' },
});

export default RunningTimer;

import { StyleSheet, View } from 'react-native';
import Button from '../../../Control/Button';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';
import { spacing } from '../../../Themes';

const ReviewControls = ({ photoCount, onRetake, onAddAnother, onSubmit }) => {
  const [handleSubmit, isSubmitting] = useSingleFlight(onSubmit);

  return (
    <>
      <View style={styles.row}>
        <Button
          title="Retake"
          variant="secondary"
          isDisabled={isSubmitting}
          onPress={onRetake}
          style={styles.button}
        />
        <Button
          title="Add another"
          variant="secondary"
          isDisabled={isSubmitting}
          onPress={onAddAnother}
          style={styles.button}
        />
      </View>
      <Button
        title={
          photoCount === 1 ? 'Attach photo' : `Attach ${photoCount} photos`
        }
        icon="paperclip"
        onPress={handleSubmit}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});

export default ReviewControls;

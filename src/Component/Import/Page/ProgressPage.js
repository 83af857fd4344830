import { StyleSheet } from 'react-native';
import AppText from '../../../Control/AppText';
import ProgressBar from '../../../Control/ProgressBar';
import Screen from '../../../Control/Screen';
import Spinner from '../../../Control/Spinner';
import { spacing } from '../../../Themes';

const ProgressPage = ({ file, isPreview, progress }) => {
  const isUploading = progress < 1;
  const serverStep = isPreview ? 'Checking every row' : 'Importing';

  return (
    <Screen
      title="Import"
      subtitle={file.fileName}
      contentStyle={styles.content}
    >
      <AppText variant="heading" align="center" isTabular>
        {isUploading
          ? `Sending the file · ${Math.floor(progress * 100)}%`
          : serverStep}
      </AppText>
      {isUploading ? (
        <ProgressBar progress={progress} label="Sending the file" />
      ) : (
        <Spinner label={serverStep} />
      )}
      <AppText color="muted" align="center">
        {isPreview
          ? 'Nothing changes until you’ve seen the preview.'
          : 'The rows are saved together, so an import is never left half done.'}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});

export default ProgressPage;

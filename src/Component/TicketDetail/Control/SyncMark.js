import Chip from '../../../Control/Chip';

const MARKS = {
  waiting: {
    label: 'Waiting to sync',
    tone: 'neutral',
    icon: 'cloud-upload-outline',
  },
  failed: {
    label: 'Needs attention',
    tone: 'danger',
    icon: 'alert-circle-outline',
  },
};

/** Marks a record that the server doesn't have yet. */
const SyncMark = ({ syncState }) =>
  syncState ? <Chip {...MARKS[syncState]} /> : null;

export default SyncMark;

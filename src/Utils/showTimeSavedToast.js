import { formatDuration } from '@kelpie/rules/formatDuration';
import { countMinutes } from '@kelpie/rules/period';
import { showSuccessToast } from './toast';

export function showTimeSavedToast(period) {
  showSuccessToast(`Saved ${formatDuration(countMinutes(period))}`);
}

import { formatDuration } from '@kelpie/rules/dates/duration';
import { countMinutes } from '@kelpie/rules/dates/period';
import { showSuccessToast } from './toast';

export function showTimeSavedToast(period) {
  showSuccessToast(`Saved ${formatDuration(countMinutes(period))}`);
}

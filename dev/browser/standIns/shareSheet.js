import { showInfoToast } from '../../../src/Utils/toast';

/** React Native's Share calls `navigator.share`, which many desktop browsers lack. */
export function installShareFallback() {
  navigator.share ??= async ({ text }) => {
    await navigator.clipboard.writeText(text);
    showInfoToast('Copied', 'A phone opens its share sheet here.');
  };
}

import { useTranslation } from 'react-i18next';

import { type Toast, useToast } from '../components/overlay/ToastProvider';
import { useServices } from '../services/ServicesContext';

/** Returns a function that copies `text` and then shows `confirmation`, or the failure. */
export function useCopyText(): (text: string, confirmation?: Toast) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard, logError } = useServices();
  const showToast = useToast();

  return async function copyText(text, confirmation = { message: t('common.copied') }) {
    try {
      await clipboard.copyText(text);
      showToast(confirmation);
    } catch (error) {
      logError('Copying text failed', error);
      showToast({ message: t('common.copyFailed') });
    }
  };
}

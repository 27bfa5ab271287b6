import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens a source in the in-app browser, or copies its link if it cannot. */
export function useOpenSource(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { browser, logError, network } = useServices();
  const copyText = useCopyText();

  return async function openSource(url) {
    const copyLink = (message: string): Promise<void> =>
      copyText(url, { message, detail: t('fact.linkCopied') });
    if (!(await network.isOnline())) return copyLink(t('fact.sourceOffline'));
    return browser.openPage(url).catch((error) => {
      logError('Opening the source failed', error);
      return copyLink(t('fact.sourceFailed'));
    });
  };
}

import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import type { FlagReport } from '../../domain/flags';
import { sendFlag } from '../../store/actions/flags';
import { useAppStore } from '../../store/StoreContext';

/** Returns a function that opens the mail composer for a queued report and shows the outcome. */
export function useSendFlag(): (report: FlagReport) => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  return async (report) =>
    showToast({ message: t(`flag.results.${await sendFlag(store, report)}`) });
}

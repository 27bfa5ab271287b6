import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/ToastProvider';
import { useServices } from '../services/ServicesContext';

interface SystemSettingsLinks {
  readonly openAppSettings: () => void;
  readonly openSubscriptionSettings: () => void;
}

export function useSystemSettings(): SystemSettingsLinks {
  const { t } = useTranslation();
  const { logError, system } = useServices();
  const showToast = useToast();

  function showFailure(error: unknown): void {
    logError('Opening the system settings failed', error);
    showToast({ message: t('common.openFailed') });
  }

  return {
    openAppSettings: () => void system.openAppSettings().catch(showFailure),
    openSubscriptionSettings: () => void system.openSubscriptionSettings().catch(showFailure),
  };
}

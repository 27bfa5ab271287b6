import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ThemePicker } from '../settings/ThemePicker';
import { StepLayout, type StepProps } from './StepLayout';

export function ThemeStep({ onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepLayout
      title={t('onboarding.themeTitle')}
      message={t('onboarding.themeMessage')}
      footer={<Button label={t('common.continue')} onPress={onNext} />}
    >
      <ThemePicker />
    </StepLayout>
  );
}

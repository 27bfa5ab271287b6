import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ProgressDots } from '../../components/ProgressDots';
import { Screen } from '../../components/Screen';
import { StepBar } from '../../components/StepBar';
import { useBackPress } from '../../components/useBackPress';
import { completeOnboarding } from '../../store/actions/settings';
import { useAppStore } from '../../store/StoreContext';
import { LanguageSheet } from '../settings/LanguageSheet';
import { ReminderStep } from './ReminderStep';
import { ThemeStep } from './ThemeStep';
import { TopicsStep } from './TopicsStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [WelcomeStep, TopicsStep, ThemeStep, ReminderStep];

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const [stepIndex, setStepIndex] = useState(0);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const Step = STEPS[stepIndex] ?? WelcomeStep;
  const isFirstStep = stepIndex === 0;
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackPress(!isFirstStep, showPreviousStep);

  function showNextStep(): void {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else completeOnboarding(store);
  }

  return (
    <Screen>
      <StepBar
        previousLabel={t('common.back')}
        onPrevious={isFirstStep ? undefined : showPreviousStep}
        action={
          isFirstStep && (
            <IconButton
              icon="languages"
              color="secondaryText"
              isPlain
              label={t('settings.language')}
              onPress={() => setIsLanguageSheetOpen(true)}
            />
          )
        }
      >
        <ProgressDots
          label={t('onboarding.position', { value: stepIndex + 1, total: STEPS.length })}
          count={STEPS.length}
          currentIndex={stepIndex}
        />
      </StepBar>
      <Step onNext={showNextStep} />
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}

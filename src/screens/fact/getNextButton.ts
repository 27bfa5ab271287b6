import type { TFunction } from 'i18next';

import type { ButtonProps } from '../../components/Button';

export function getNextButton(isLastCard: boolean, onPress: () => void, t: TFunction): ButtonProps {
  return isLastCard
    ? { label: t('fact.finish'), endIcon: 'check', onPress }
    : { label: t('fact.next'), endIcon: 'arrowEnd', onPress };
}

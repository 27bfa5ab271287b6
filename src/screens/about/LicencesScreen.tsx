import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import licences from '../../../assets/licences.json';
import { FactText } from '../../components/FactText';
import { LinkRow, RowGroup } from '../../components/ListRow';
import { Sheet, SheetBody } from '../../components/overlay/Sheet';
import { Page } from '../../components/Page';
import { goBack } from '../../hooks/navigation';
import { TextSection } from './TextSection';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<(typeof licences)[number] | null>(null);
  return (
    <Page title={t('licences.title')} onBack={goBack}>
      <TextSection title={t('licences.creditsTitle')} body={t('licences.creditsBody')} />
      <RowGroup>
        {licences.map((licence) => (
          <LinkRow
            key={licence.name}
            label={licence.name}
            caption={licence.identifier}
            onPress={() => setOpenLicence(licence)}
          />
        ))}
      </RowGroup>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <SheetBody>
            <FactText text={openLicence.text} variant="caption" color="secondaryText" />
          </SheetBody>
        </Sheet>
      )}
    </Page>
  );
}

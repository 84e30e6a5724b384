import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { NoteBox } from '../../components/common/NoteBox';
import { Row } from '../../components/common/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { spacing } from '../../theme/metrics';

const DATA_CATEGORIES = [
  { name: 'location', icon: 'map-marker-outline', tone: 'danger' },
  { name: 'contact', icon: 'card-account-details-outline', tone: 'info' },
  { name: 'content', icon: 'notebook-outline', tone: 'success' },
  { name: 'identifiers', icon: 'key-outline', tone: 'warning' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <Banner
        tone="success"
        icon="shield-check-outline"
        title={t('privacy.summaryTitle')}
        message={t('privacy.summaryMessage')}
      />
      {DATA_CATEGORIES.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap={spacing.gap}>
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="cardTitle">
              {t(`privacy.${name}.title`)}
            </AppText>
          </Row>
          <AppText>{t(`privacy.${name}.collected`)}</AppText>
          <NoteBox text={t(`privacy.${name}.audience`)} />
        </Card>
      ))}
      <AppText variant="secondary" isCentered>
        {t('privacy.questions')}
      </AppText>
    </ScrollScreen>
  );
}

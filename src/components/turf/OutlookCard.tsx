import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { NoteBox } from '../common/NoteBox';
import { FlexColumn, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

interface OutlookCardProps extends PropsWithChildren {
  title: string;
  /** The publication of a model. A card without one is labelled as guidance. */
  source?: string;
  /** The headline figure. */
  value?: string;
  /** Shown where there is no value. */
  summary?: string;
  badge?: BadgeProps;
  /** What the result means for the day's work. */
  advice?: string;
  /** How the result is calculated, shown in a sheet. */
  explanation: string;
}

export function OutlookCard({
  title,
  source,
  value,
  summary,
  badge,
  advice,
  explanation,
  children,
}: OutlookCardProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kindLabel = t(source ? 'turf.publishedModel' : 'turf.guidance');
  return (
    <Card>
      <Row>
        <FlexColumn>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="caption">{kindLabel}</AppText>
        </FlexColumn>
        <Row style={styles.infoButton}>
          <IconButton
            icon="information-outline"
            color="textSecondary"
            label={t('turf.about', { title })}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      </Row>
      <Row isSpread isWrapping style={styles.result}>
        <AppText variant={value ? 'title' : 'strong'}>{value ?? summary}</AppText>
        {badge && <Badge {...badge} />}
      </Row>
      {children}
      {advice ? <NoteBox text={advice} /> : null}
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        subtitle={kindLabel}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText>{explanation}</AppText>
        <NoteBox text={t(source ? 'turf.modelLimits' : 'turf.guidanceLimits')} />
        {source ? <AppText variant="secondary">{t('turf.source', { source })}</AppText> : null}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  infoButton: { margin: -spacing.gap, marginLeft: 0, alignSelf: 'flex-start' },
  result: { marginTop: -spacing.tight },
});

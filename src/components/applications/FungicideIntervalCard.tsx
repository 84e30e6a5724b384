import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { FungicideStatusRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import { FlexColumn, Row } from '../common/Row';
import { Divider } from '../common/RowGroup';

export function FungicideIntervalCard({ fungicides }: { fungicides: FungicideStatusRead[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {t('treatments.fungicideTitle')}
      </AppText>
      {fungicides.length === 0 && <NoteBox text={t('treatments.noFungicide')} />}
      {fungicides.map(
        ({ tankMixId, areaNames, productNames, resistanceGroups, elapsedDays }, index) => (
          <Fragment key={tankMixId}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            <Row accessible gap={spacing.gap}>
              <FlexColumn>
                <AppText variant="strong">{areaNames.join(', ')}</AppText>
                <AppText variant="secondary">
                  {joinDetails(
                    productNames.join(', '),
                    resistanceGroups.length > 0 &&
                      t('treatments.groups', {
                        count: resistanceGroups.length,
                        groups: resistanceGroups.join(', '),
                      }),
                  )}
                </AppText>
              </FlexColumn>
              <AppText variant="strong">
                {elapsedDays === 0 ? t('time.today') : t('time.daysAgo', { count: elapsedDays })}
              </AppText>
            </Row>
          </Fragment>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: -spacing.card },
});

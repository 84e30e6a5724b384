import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { FlexColumn, Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { HeaderPanel } from '../layout/HeaderPanel';

/** Shows who is signed in, on the gradient header, and opens their profile. */
export function ProfilePanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, role } = useCurrentUser();
  return (
    <Touchable
      aria-label={`${t('account.profile')}: ${name}`}
      onPress={() => navigation.navigate('Profile')}
    >
      <HeaderPanel>
        <Row gap={spacing.gap}>
          <Avatar name={name} size={52} />
          <FlexColumn>
            <AppText variant="cardTitle" color="onHeader" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary" color="onHeaderSecondary">
              {t(`roles.${role}`)}
            </AppText>
          </FlexColumn>
          <Icon name="chevron-right" color="onHeader" />
        </Row>
      </HeaderPanel>
    </Touchable>
  );
}

import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { InboxRow, SyncStatusRow } from '../../components/account/DeviceStatusRows';
import { LanguageRow } from '../../components/account/LanguageRow';
import { ProfilePanel } from '../../components/account/ProfilePanel';
import { SignOutButton } from '../../components/account/SignOutButton';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { useCourse, useIsAdmin, useIsManager } from '../../context/AccountContext';

function ManagementSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <>
      <SectionHeader title={t('account.manageSection')} />
      <RowGroup>
        {isAdmin ? (
          <ListRow
            icon="cog-outline"
            title={t('account.settings')}
            subtitle={t('account.settingsDetail')}
            onPress={() => navigation.navigate('AdminSettings')}
          />
        ) : (
          <ListRow
            icon="account-hard-hat-outline"
            title={t('people.title')}
            subtitle={t('account.peopleDetail')}
            onPress={() => navigation.navigate('People')}
          />
        )}
        <ListRow
          icon="file-chart-outline"
          tone="info"
          title={t('account.reports')}
          subtitle={t('account.reportsDetail')}
          onPress={() => navigation.navigate('Reports')}
        />
        <ListRow
          icon="clipboard-list-outline"
          tone="warning"
          title={t('account.templates')}
          subtitle={t('account.templatesDetail')}
          onPress={() => navigation.navigate('TaskTemplates')}
        />
      </RowGroup>
    </>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const isManager = useIsManager();
  return (
    <GradientScreen overline={course.name} title={t('tabs.more')} headerContent={<ProfilePanel />}>
      {isManager && <ManagementSection />}
      <SectionHeader title={t('account.phoneSection')} />
      <RowGroup>
        <InboxRow />
        <SyncStatusRow />
      </RowGroup>
      <SectionHeader title={t('account.accountSection')} />
      <RowGroup>
        <LanguageRow />
        <ListRow
          icon="lock-outline"
          tone="suggestion"
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <ListRow
          icon="shield-check-outline"
          tone="neutral"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <SignOutButton />
      <AppText variant="caption" isCentered>
        {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </GradientScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsAdmin } from '../../context/AccountContext';
import { EmptyState } from '../common/EmptyState';

/** Shown instead of the form while the course has no products or no areas. */
export function MissingSetupState({ listName }: { listName: 'Products' | 'Areas' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const action = {
    label: t(`applications.form.add${listName}`),
    onPress: () => navigation.navigate(listName),
  };
  return (
    <EmptyState
      icon={listName === 'Products' ? 'flask-outline' : 'vector-polygon'}
      title={t(`applications.form.no${listName}Title`)}
      message={t(isAdmin ? 'applications.form.setupAdmin' : 'applications.form.setupCrew')}
      action={isAdmin ? action : undefined}
    />
  );
}

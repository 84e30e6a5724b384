import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { ApplicationRecordRead } from '../../types/api';
import { formatRecordDetails, type DetailName } from '../../utils/applications/recordDetails';
import { DetailRow } from '../common/DetailRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

/** These are left out when empty. Any other empty detail is shown as not recorded. */
const OPTIONAL_NAMES: DetailName[] = [
  'reEntry',
  'machine',
  'water',
  'supervisor',
  'resistanceGroups',
  'note',
];

export function ApplicationDetails({ record }: { record: ApplicationRecordRead }) {
  const { t } = useTranslation();
  const details = formatRecordDetails(record, t, useFormat());
  const sections: { title: string; names: DetailName[] }[] = [
    {
      title: t('applications.detail.workTitle'),
      names: [
        'time',
        'reEntry',
        'target',
        'method',
        'machine',
        'water',
        'wind',
        'temperature',
        'note',
      ],
    },
    {
      title: t('applications.form.registerTitle'),
      names: [
        'operator',
        'certNo',
        'supervisor',
        'regNumber',
        'activeIngredient',
        'resistanceGroups',
        'siteType',
      ],
    },
  ];
  return sections.map(({ title, names }) => (
    <Fragment key={title}>
      <SectionHeader title={title} />
      <RowGroup>
        {names
          .filter((name) => details[name] || !OPTIONAL_NAMES.includes(name))
          .map((name) => (
            <DetailRow
              key={name}
              label={t(`applications.fields.${name}`)}
              value={details[name] || t('applications.detail.missing')}
            />
          ))}
      </RowGroup>
    </Fragment>
  ));
}

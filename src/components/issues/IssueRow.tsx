import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useArea } from '../../hooks/areas/useAreas';
import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import { radii } from '../../theme/metrics';
import type { IssueRead } from '../../types/api';
import { getIssueTitle } from '../../utils/issues/issues';
import { joinDetails } from '../../utils/lists';
import { ListRow } from '../common/ListRow';
import { MediaImage } from '../media/MediaImage';
import { IssueBadges } from './IssueBadges';

export function IssueRow({ issue }: { issue: IssueRead }) {
  const navigation = useNavigation();
  const age = useFormat().formatAge(issue.createdAt, useNow());
  const area = useArea(issue.areaId);
  const [photoKey] = issue.photoKeys;
  return (
    <ListRow
      title={getIssueTitle(issue)}
      subtitle={joinDetails(area?.name ?? issue.reporterName, age)}
      leading={
        photoKey ? <MediaImage mediaKey={photoKey} isThumbnail style={styles.photo} /> : null
      }
      badges={<IssueBadges issue={issue} />}
      // Beside a photo, the text needs the chevron's width.
      trailing={false}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 60, height: 68, borderRadius: radii.input },
});

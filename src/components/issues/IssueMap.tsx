import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapHandle, MapPolygon } from '../../adapters/mapView';
import { useAdapters } from '../../context/AdaptersContext';
import { useRestrictions } from '../../hooks/applications/useRestrictions';
import { useAreas } from '../../hooks/areas/useAreas';
import { useUserPosition } from '../../hooks/map/useUserPosition';
import type { SyncedQuery } from '../../hooks/sync/useSyncedQuery';
import { mapColors } from '../../theme/mapColors';
import { spacing, touchTargets } from '../../theme/metrics';
import type { AreaRead, IssueRead } from '../../types/api';
import {
  buildIssueMarkers,
  filterIssues,
  sortByUrgency,
  type IssueFilter,
} from '../../utils/issues/issues';
import { findNearestArea } from '../../utils/issues/nearestArea';
import { setPolygonVariant } from '../../utils/map/coursePolygons';
import { getBoundsAround, type Bounds } from '../../utils/map/geometry';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { LightStatusBar } from '../layout/LightStatusBar';
import { RestrictionLegend } from '../map/RestrictionLegend';
import { IssueFilterChips } from './IssueFilterChips';
import { MapAreaCard, MapIssueCard } from './MapCards';
import { ReportIssueButton } from './ReportIssueButton';

const FOCUS_RADIUS_M = 120;
const AREA_TAP_TOLERANCE_M = 10;
/** The buttons and a card of the usual height. */
const MIN_BOTTOM_INSET = 180;

interface IssueMapProps {
  issues: SyncedQuery<IssueRead[]>;
  polygons: MapPolygon[];
  bounds: Bounds;
  /** Each new object centres the map on its issue. */
  focusRequest: { issueId: string } | undefined;
}

export function IssueMap({ issues, polygons, bounds, focusRequest }: IssueMapProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useAdapters();
  const top = useSafeAreaInsets().top + spacing.gap;
  const areas = useAreas().data;
  const restrictions = useRestrictions().data;
  const mapRef = useRef<MapHandle>(null);
  const [filter, setFilter] = useState<IssueFilter>({});
  const [selectedIssueId, setSelectedIssueId] = useState(focusRequest?.issueId);
  const [selectedArea, setSelectedArea] = useState<AreaRead>();
  const [bottomInset, setBottomInset] = useState(MIN_BOTTOM_INSET);
  const { position, locateUser } = useUserPosition();

  const [handledRequest, setHandledRequest] = useState(focusRequest);
  if (focusRequest && focusRequest !== handledRequest) {
    setHandledRequest(focusRequest);
    setFilter({});
    setSelectedArea(undefined);
    setSelectedIssueId(focusRequest.issueId);
  }
  const showIssue = useEffectEvent((issueId: string) => {
    const issue = issues.data.find(({ id }) => id === issueId);
    if (issue) mapRef.current?.showBounds(getBoundsAround(issue, FOCUS_RADIUS_M));
  });
  useEffect(() => {
    if (focusRequest) showIssue(focusRequest.issueId);
  }, [focusRequest, issues.status]);

  // A tab stays mounted and a map has no pull to refresh.
  const { refetch } = issues;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const shadedPolygons = useMemo(() => {
    const restrictedIds = restrictions.flatMap(({ memberAreaIds }) => memberAreaIds);
    const selectedIds = selectedArea ? [selectedArea.id] : [];
    return setPolygonVariant(
      setPolygonVariant(polygons, selectedIds, 'highlighted'),
      restrictedIds,
      'restricted',
    );
  }, [polygons, restrictions, selectedArea]);

  const visibleIssues = sortByUrgency(filterIssues(issues.data, filter));
  const selectedIssue = visibleIssues.find(({ id }) => id === selectedIssueId) ?? visibleIssues[0];

  function openIssue(issueId: string): void {
    setSelectedArea(undefined);
    setSelectedIssueId(issueId);
    navigation.navigate('IssueDetail', { issueId });
  }

  /** Google's logo has to stay uncovered. The inset never shrinks, since a change moves the map. */
  function growBottomInset({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBottomInset((inset) => Math.max(inset, layout.height + spacing.gap));
  }

  async function showUserPosition(): Promise<void> {
    const userPosition = await locateUser();
    if (userPosition) mapRef.current?.showBounds(getBoundsAround(userPosition, FOCUS_RADIUS_M));
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <MapView
        ref={mapRef}
        label={t('map.label')}
        initialBounds={bounds}
        insets={{ top: top + touchTargets.minimum, bottom: bottomInset }}
        polygons={shadedPolygons}
        markers={buildIssueMarkers(visibleIssues, selectedArea ? undefined : selectedIssue)}
        userPosition={position}
        onPress={(point) => setSelectedArea(findNearestArea(areas, point, AREA_TAP_TOLERANCE_M))}
        onMarkerPress={openIssue}
      />
      <View style={[styles.topControls, { top }]}>
        <IssueFilterChips
          issues={issues.status === 'ready' ? issues.data : null}
          filter={filter}
          onChange={setFilter}
        />
        <RestrictionLegend restrictions={restrictions} />
      </View>
      <View onLayout={growBottomInset} style={styles.bottomControls}>
        <Row style={styles.buttons}>
          <IconButton
            icon="format-list-bulleted"
            variant="floating"
            label={t('map.showList')}
            onPress={() => navigation.navigate('IssueList', filter)}
          />
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            label={t('map.showPosition')}
            onPress={showUserPosition}
          />
          <ReportIssueButton variant="floating" style={styles.reportButton} />
        </Row>
        {selectedArea ? (
          <MapAreaCard area={selectedArea} onClose={() => setSelectedArea(undefined)} />
        ) : (
          <MapIssueCard issue={selectedIssue} query={issues} onClearFilter={() => setFilter({})} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.ground },
  topControls: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    pointerEvents: 'box-none',
  },
  bottomControls: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    bottom: spacing.gap,
    gap: spacing.gap,
    pointerEvents: 'box-none',
  },
  buttons: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  reportButton: { flexShrink: 1 },
});

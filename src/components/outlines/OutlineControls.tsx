import { area as calculateSizeM2 } from '@turf/area';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import type { OutlineEditor } from '../../hooks/outlines/useOutlineEditor';
import { typography } from '../../theme/typography';
import { MAX_VERTEX_COUNT } from '../../utils/map/outlineEditing';
import { AppText } from '../common/AppText';
import { FlexColumn, Row } from '../common/Row';
import { FieldError } from '../forms/FieldFrame';
import { MapPanel } from './MapPanel';
import { ToolButton } from './ToolButton';

type HintName = 'append' | 'nearestEdge' | 'selected' | 'tooDetailed';

function getHintName({ draft, selectedIndex }: OutlineEditor): HintName {
  if (selectedIndex !== null) return 'selected';
  return draft.vertices.length < MAX_VERTEX_COUNT ? draft.insertionMode : 'tooDetailed';
}

export function OutlineControls({ editor }: { editor: OutlineEditor }) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const { draft, geometry, errorCode } = editor;
  const vertexCount = draft.vertices.length;
  return (
    <MapPanel>
      <Row gap={0}>
        <FlexColumn aria-live="polite">
          <AppText variant="header" color={geometry && !errorCode ? 'text' : 'textSecondary'}>
            {errorCode === 'selfCrossing'
              ? '–'
              : formatArea(geometry ? calculateSizeM2(geometry) : 0)}
          </AppText>
          <AppText variant="secondary">{t('outline.vertexCount', { count: vertexCount })}</AppText>
        </FlexColumn>
        <ToolButton
          icon="undo"
          label={t('common.undo')}
          isDisabled={!editor.canUndo}
          onPress={editor.undoEdit}
        />
        <ToolButton
          icon="map-marker-minus-outline"
          label={t('outline.deleteVertex')}
          caption={t('common.delete')}
          isDisabled={editor.selectedIndex === null}
          onPress={editor.deleteSelectedVertex}
        />
        <ToolButton
          icon="eraser"
          label={t('outline.clear')}
          caption={t('outline.clearCaption')}
          isDisabled={vertexCount === 0}
          onPress={editor.clearOutline}
        />
      </Row>
      <View style={styles.message}>
        {geometry && errorCode ? (
          <FieldError message={t(`outline.errors.${errorCode}`)} />
        ) : (
          <AppText variant="secondary">{t(`outline.hints.${getHintName(editor)}`)}</AppText>
        )}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the map from moving under the user's finger.
  message: { minHeight: typography.secondary.lineHeight * 2 },
});

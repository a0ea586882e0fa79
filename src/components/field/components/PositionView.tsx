import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isImprecise, type PositionFix } from '../../../../domain/position';
import { radius } from '../../../App.styles';
import { useAppServices } from '../../../hooks';
import { Hint, Stack } from '../../common';

export function PositionView({
  position,
}: {
  position: PositionFix;
}): ReactElement {
  const { t } = useTranslation();
  const { PositionMap } = useAppServices();
  return (
    <Stack gap="sm">
      <View style={styles.map}>
        <PositionMap
          lat={position.lat}
          lng={position.lng}
          label={t('field.position')}
        />
      </View>
      <Hint
        tone={isImprecise(position) ? 'warning' : 'muted'}
        text={t('field.accuracy', { metres: Math.round(position.accuracyM) })}
      />
      {position.mocked && <Hint tone="danger" text={t('field.mocked')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, overflow: 'hidden', borderRadius: radius.control },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isImprecise } from '../../../../domain/position';
import { buildCheckInPageQuery } from '../../../../domain/queries/field';
import type { CheckIn } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import { useFormatters, usePagedRecords, useSession } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  Dialog,
  ListItem,
  RecordList,
  Screen,
  SectionTitle,
  Stack,
} from '../../common';
import { CheckInCard } from './CheckInCard';
import { PositionView } from './PositionView';

export function CheckInSection(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeInstant } = useFormatters();
  const { actor } = useSession();
  const list = usePagedRecords(buildCheckInPageQuery(actor));
  const [selected, setSelected] = useState<CheckIn>();

  function describeCheckIn({ userName, at }: CheckIn): string {
    return joinParts(
      isSupervisor(actor) && userName,
      formatRelativeInstant(at)
    );
  }

  const header = (
    <Stack gap="xs">
      <CheckInCard />
      <SectionTitle>{t('field.recentCheckIns')}</SectionTitle>
    </Stack>
  );
  return (
    <Screen hasOwnScroll>
      <RecordList
        list={list}
        empty={{ icon: 'map-marker-outline', title: t('field.noCheckIns') }}
        header={header}
        renderRecord={(checkIn) => (
          <ListItem
            testID="check-in"
            icon="map-marker-check-outline"
            iconTone={
              checkIn.mocked || isImprecise(checkIn) ? 'warning' : 'positive'
            }
            title={describeCheckIn(checkIn)}
            subtitle={t('field.accuracy', {
              metres: Math.round(checkIn.accuracyM),
            })}
            alert={checkIn.mocked && t('field.mocked')}
            onPress={() => setSelected(checkIn)}
          />
        )}
      />
      {selected && (
        <Dialog
          title={describeCheckIn(selected)}
          onDismiss={() => setSelected(undefined)}
        >
          <PositionView position={selected} />
        </Dialog>
      )}
    </Screen>
  );
}

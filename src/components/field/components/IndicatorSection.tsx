import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { CURRENCY } from '../../../../domain/money';
import { isSupervisor } from '../../../../domain/scope';
import { spacing } from '../../../App.styles';
import {
  useFormatters,
  usePalette,
  useSession,
  useToday,
} from '../../../hooks';
import {
  ACTIVE_MEMBER_SOURCE,
  AppText,
  Card,
  RecordField,
  RecordList,
  Row,
  Screen,
  SectionTitle,
  Stack,
} from '../../common';
import { useIndicators, type Indicator } from '../hooks/useIndicators';

const BAR_HEIGHT = 10;

function IndicatorCard({ id, value, target }: Indicator): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const palette = usePalette();
  const percent =
    target === 0 ? 0 : Math.max(0, Math.floor((value * 100) / target));
  const unit = id === 'volume' || id === 'commission' ? ` ${CURRENCY}` : '';
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Card testID="indicator" style={styles.card}>
      <Row isSpread isWrapping>
        <AppText isStrong>{t(`field.kpis.${id}`)}</AppText>
        {target > 0 && <AppText>{t('field.percent', { percent })}</AppText>}
      </Row>
      {target > 0 && (
        <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
          <Rect {...bar} width="100%" fill={palette.divider} />
          <Rect
            {...bar}
            width={`${Math.min(percent, 100)}%`}
            fill={percent < 100 ? palette.accent : palette.positive}
          />
        </Svg>
      )}
      <AppText variant="label" tone="muted">
        {target > 0
          ? t('field.progress', {
              value: formatCount(value),
              target: formatCount(target) + unit,
            })
          : t('field.noTarget', { value: formatCount(value) + unit })}
      </AppText>
    </Card>
  );
}

export function IndicatorSection(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { actor } = useSession();
  const { currentMonth } = useToday();
  const [userId, setUserId] = useState(actor.userId);
  const header = (
    <Stack>
      {isSupervisor(actor) && (
        <RecordField
          label={t('field.member')}
          source={ACTIVE_MEMBER_SOURCE}
          value={userId}
          onChange={setUserId}
        />
      )}
      <SectionTitle>{formatMonth(currentMonth)}</SectionTitle>
    </Stack>
  );
  return (
    <Screen hasOwnScroll>
      <RecordList
        list={useIndicators(userId)}
        empty={{ icon: 'chart-bar', title: t('field.sections.indicators') }}
        header={header}
        renderRecord={(indicator) => <IndicatorCard {...indicator} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.md },
});

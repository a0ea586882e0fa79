import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../App.styles';
import { useSession } from '../../../hooks';
import { SegmentedControl, Stack, TabHeader } from '../../common';
import { CheckInSection } from './CheckInSection';
import { IndicatorSection } from './IndicatorSection';
import { TaskSection } from './TaskSection';
import { TicketSection } from './TicketSection';

const SECTIONS = {
  checkIn: CheckInSection,
  tickets: TicketSection,
  tasks: TaskSection,
  indicators: IndicatorSection,
};
type SectionName = keyof typeof SECTIONS;

export function FieldScreen(): ReactElement {
  const { t } = useTranslation();
  const { scopeName } = useSession();
  const [sectionName, setSectionName] = useState<SectionName>('checkIn');
  const Section = SECTIONS[sectionName];
  return (
    <Stack isFlexible>
      <TabHeader title={t('field.title')} subtitle={scopeName} />
      <Stack style={styles.sections}>
        <SegmentedControl
          options={(Object.keys(SECTIONS) as SectionName[]).map((value) => ({
            value,
            label: t(`field.sections.${value}`),
          }))}
          value={sectionName}
          onChange={(name) => setSectionName(name)}
        />
      </Stack>
      <Section />
    </Stack>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

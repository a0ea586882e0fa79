import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../src/App.styles';
import { AppIcon, AppText, Row, Stack } from '../../../src/components/common';
import { useIsWideWindow } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import type { PageName } from '../../types/navigation';
import { PageLink } from './PageLink';

const MAX_PAGE_WIDTH = 1280;

interface PageLayoutProps {
  title: string;
  description?: string;
  /** Adds a link back to that page. */
  parent?: PageName;
  /** Buttons shown opposite the title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  parent,
  actions,
  children,
}: PageLayoutProps): ReactElement {
  const t = useConsoleText();
  // A visited page stays mounted, and must leave the keyboard's tab order.
  const isFocused = useIsFocused();
  const isWide = useIsWideWindow();
  return (
    <ScrollView
      role="main"
      style={!isFocused && styles.hidden}
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
    >
      <Row isWrapping style={styles.header}>
        <Stack gap="xs" style={styles.titles}>
          {parent && (
            <Row gap="xs">
              <AppIcon name="arrow-left" tone="accent" size={16} />
              <PageLink page={parent} label={t(`console:${parent}.title`)} />
            </Row>
          )}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {description ? (
            <AppText variant="label" tone="muted">
              {description}
            </AppText>
          ) : null}
        </Stack>
        {actions}
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  content: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.md,
  },
  wideContent: { padding: spacing.lg * 2 },
  header: { rowGap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../src/App.styles';
import { AppText, Stack, Wordmark } from '../../../src/components/common';
import { useIsWideWindow, usePalette, useSession } from '../../../src/hooks';
import { useConsoleText } from '../../hooks';
import { SECTIONS, type PageDefinition } from '../../pages';
import { SidebarItem } from './SidebarItem';

const SIDEBAR_WIDTH = 248;

interface SidebarProps {
  pages: PageDefinition[];
  currentPage: PageDefinition | undefined;
}

export function Sidebar({ pages, currentPage }: SidebarProps): ReactElement {
  const t = useConsoleText();
  const palette = usePalette();
  const { actor, workspace } = useSession();
  const hasLabels = useIsWideWindow();
  const selectedName = currentPage?.parent ?? currentPage?.name;
  const colors = { backgroundColor: palette.card, borderColor: palette.raised };
  return (
    <View
      role="navigation"
      style={[styles.sidebar, hasLabels && styles.wide, colors]}
    >
      {hasLabels && (
        <Stack gap="sm" style={styles.brand}>
          <Wordmark />
          <AppText variant="label" tone="muted" numberOfLines={2}>
            {workspace.name}
          </AppText>
        </Stack>
      )}
      <ScrollView>
        {SECTIONS.map((section) => (
          <View key={section}>
            {hasLabels && (
              <AppText
                variant="caption"
                tone="muted"
                isStrong
                style={styles.section}
              >
                {t(`console:shared.sections.${section}`)}
              </AppText>
            )}
            {pages.map(
              ({ name, menu }) =>
                menu?.section === section && (
                  <SidebarItem
                    key={name}
                    page={name}
                    icon={menu.icon}
                    label={t(`console:${name}.title`)}
                    isSelected={name === selectedName}
                  />
                )
            )}
          </View>
        ))}
      </ScrollView>
      <SidebarItem
        page="profile"
        icon="account-circle-outline"
        label={actor.userName}
        isSelected={selectedName === 'profile'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { padding: spacing.xs, borderRightWidth: 1 },
  wide: { width: SIDEBAR_WIDTH, padding: spacing.md },
  brand: { padding: spacing.md, paddingBottom: 0 },
  section: {
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    textTransform: 'uppercase',
  },
});

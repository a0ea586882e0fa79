import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTint, radius } from '../../../src/App.styles';
import {
  AppIcon,
  AppText,
  Row,
  Touchable,
  type IconName,
} from '../../../src/components/common';
import { useIsWideWindow, usePalette } from '../../../src/hooks';
import { usePageLink } from '../../hooks';
import type { PageName } from '../../types/navigation';

interface SidebarItemProps {
  page: PageName;
  icon: IconName;
  label: string;
  isSelected: boolean;
}

export function SidebarItem({
  page,
  icon,
  label,
  isSelected,
}: SidebarItemProps): ReactElement {
  const palette = usePalette();
  const hasLabel = useIsWideWindow();
  return (
    <Touchable
      {...usePageLink(page)}
      aria-label={label}
      aria-current={isSelected ? 'page' : undefined}
      style={[
        styles.item,
        hasLabel && styles.denseItem,
        isSelected && { backgroundColor: getTint(palette.accent) },
      ]}
    >
      <Row gap="md">
        <AppIcon name={icon} tone={isSelected ? 'accent' : 'muted'} />
        {hasLabel && (
          <AppText
            variant="label"
            tone={isSelected ? 'accent' : 'text'}
            isStrong
            numberOfLines={1}
          >
            {label}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: 14, borderRadius: radius.control },
  // The whole menu then fits a laptop's screen.
  denseItem: { minHeight: 36 },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { spacing } from '../../App.styles';
import { usePalette, useSession, useStackNavigation } from '../../hooks';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { useIsInTab } from './Screen';
import { Touchable } from './Touchable';

interface TitleProps {
  title: string;
  subtitle?: string;
}

interface ScreenHeaderProps extends TitleProps {
  /** Shows a cross in place of the back arrow. */
  isForm?: boolean;
  action?: ReactNode;
}

function Titles({
  title,
  subtitle,
  variant,
}: TitleProps & { variant: 'title' | 'heading' }): ReactElement {
  return (
    <Stack isFlexible>
      <AppText
        role="heading"
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="label"
          tone="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {subtitle}
        </AppText>
      ) : null}
    </Stack>
  );
}

export function MemberAvatar({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Avatar.Text
      size={size}
      label={getInitials(useSession().actor.userName)}
      color={palette.accent}
      style={{ backgroundColor: palette.raised }}
      labelStyle={[styles.initials, { fontSize: size * 0.36 }]}
      maxFontSizeMultiplier={1}
    />
  );
}

export function TabHeader(props: TitleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row style={styles.header}>
      <Titles {...props} variant="title" />
      <Touchable
        aria-label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.avatar}
      >
        <MemberAvatar size={42} />
      </Touchable>
    </Row>
  );
}

export function ScreenHeader({
  isForm = false,
  action,
  ...titleProps
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canGoBack = !useIsInTab();
  return (
    <Row gap="xs" style={[styles.header, canGoBack && styles.withBack]}>
      {canGoBack && (
        <IconButton
          icon={isForm ? 'close' : 'arrow-left'}
          label={t(isForm ? 'common.close' : 'common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Titles {...titleProps} variant="heading" />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  withBack: { paddingLeft: spacing.xs },
  avatar: { alignItems: 'flex-end' },
  initials: { fontWeight: '700' },
});

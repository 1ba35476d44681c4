import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { navigateBack } from '@/services/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { LIMITED_FONT_SCALE, Text } from './Text';

interface HeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The header of a screen that is opened from another one. A form closes; any other goes back. */
export function ScreenHeader({
  title,
  isForm,
  children,
}: HeaderProps & { isForm?: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row style={styles.header}>
      <IconButton
        icon={isForm ? 'close' : 'back'}
        label={t(isForm ? 'common.close' : 'common.back')}
        onPress={navigateBack}
      />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function TabHeader({
  title,
  caption,
  children,
}: HeaderProps & { caption?: string }): ReactNode {
  return (
    <Row style={styles.header}>
      <Column grow justify="center" style={styles.tabTitle}>
        {caption !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {caption}
          </Text>
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** A heading within a screen. `isSmall` is the label above a card of settings. */
export function SectionHeader({
  title,
  detail,
  isSmall,
  children,
}: HeaderProps & { detail?: string; isSmall?: boolean }): ReactNode {
  return (
    <Row justify="space-between" style={children ? styles.sectionWithAction : styles.section}>
      <Row grow align="baseline">
        <Text
          role="heading"
          variant={isSmall ? 'label' : 'section'}
          color={isSmall ? 'textSecondary' : 'textPrimary'}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { flex: 1, marginLeft: SPACING.xs },
  tabTitle: { minHeight: TOUCH_TARGET + SPACING.xs },
  section: { marginTop: SPACING.xs },
  // The action's touch target is taller than the heading and overlaps the gaps around it.
  sectionWithAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});

import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header does not scroll, so its text grows less than the content's. */
export const HEADER_FONT_SCALE = 1.3;

/** The `contentContainerStyle` of a screen's list. */
export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.page,
  paddingTop: spacing.xs,
  paddingBottom: spacing.page,
};

interface ScreenLayoutProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** The main action. It stays above the safe-area inset and the keyboard. */
  footer?: ReactNode;
  /** Wraps the children in a padded ScrollView. Leave it off for a screen that has its own list or map. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A tab gets a large title. A stacked screen gets a back button, and clears the bottom inset itself. */
export function ScreenLayout({
  title,
  subtitle,
  headerAction,
  footer,
  isScrollable,
  refreshControl,
  children,
}: ScreenLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isStacked = useNavigationState((state) => state.type === 'stack');
  const bottomInset = isStacked ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.header, isStacked && styles.stackedHeader]}>
        {isStacked && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
        <View style={styles.content}>
          <AppText
            role="heading"
            variant={isStacked ? 'section' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="detail"
              color="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAction}
      </View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={screenContentStyle}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  stackedHeader: { gap: spacing.xs, paddingLeft: spacing.sm },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

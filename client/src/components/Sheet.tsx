import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const FULL_HEIGHT_PROPS = { snapPoints: ['100%'], enableDynamicSizing: false };

interface SheetProps {
  title: string;
  subtitle?: string;
  /** The user asked to close the sheet. The parent closes it by unmounting it. */
  onClose: () => void;
  /** Disables closing by swipe and by backdrop, so that `onClose` can ask before it discards input. */
  isLocked?: boolean;
  /** For search results, which would otherwise resize the sheet with each keystroke. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** VoiceOver ignores the siblings of a modal view, which here are the screens. */
function ModalContainer({ children }: { children?: ReactNode }) {
  return (
    <View aria-modal style={useStyles().container}>
      {children}
    </View>
  );
}

/**
 * A modal bottom sheet that is open while it is mounted. Each opening needs a new BottomSheetModal, because
 * dismiss() on a closed one blocks every later present(). The children render in a portal, outside the
 * contexts that the screen provides.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  isLocked = false,
  isFullHeight = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Unlike the library's own closing on unmount, dismiss() cannot be interrupted by the keyboard hiding.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    ),
    [isLocked],
  );

  function handleDismiss() {
    // onDismiss also follows the closing animation of an unmounted sheet, when another may already be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default hides the children from VoiceOver.
      accessible={false}
      topInset={insets.top + spacing.sm}
      {...(isFullHeight && FULL_HEIGHT_PROPS)}
      // The default, `switch`, would reopen a sheet that was still closing when this one opened.
      stackBehavior="push"
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="detail" color="secondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="x" variant="tinted" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 40, backgroundColor: tones.neutral.accent },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));

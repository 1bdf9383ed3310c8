import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, sizes, spacing } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export function showToast(message: string, options: ToastOptions = {}) {
  const visibilityTime = options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'card', text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, isError, action }: ToastOptions & { message?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <IconTile icon={isError ? 'alert-circle' : 'check'} tone={isError ? 'danger' : 'primary'} size={32} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { card: ({ text1, props }) => <ToastCard message={text1} {...props} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // Below the header, so that a toast covers neither Back nor the main action.
  return <Toast config={toastConfig} topOffset={insets.top + sizes.header} />;
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: sizes.mainControl,
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: tones.neutral.accent,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(11, 18, 32, 0.2)',
  },
  message: { flex: 1 },
}));

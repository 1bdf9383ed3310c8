import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors, tones } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: tones.primary.main,
        notification: tones.danger.main,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
      },
    }),
    [isDark, colors, tones],
  );
}

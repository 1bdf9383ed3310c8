import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { lightTheme, radii, spacing } from '../constants/theme';
import { useSignInForm } from '../hooks/useSignInForm';
import { createStylesHook } from '../hooks/useTheme';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const passwordRef = useRef<TextInput>(null);
  const { control, failure, pendingMethod, submitPassword, submitSso } = useSignInForm();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image source={require('../../assets/icon.png')} style={styles.logo} aria-hidden />
          <AppText role="heading" variant="figure" maxFontSizeMultiplier={1} style={styles.brandText}>
            {t('common.appName')}
          </AppText>
          <AppText style={styles.brandText}>{t('signIn.tagline')}</AppText>
        </View>
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>
          <FormTextField
            control={control}
            name="email"
            icon="mail"
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            invalidMessage={t('signIn.emailRequired')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <FormTextField
            ref={passwordRef}
            control={control}
            name="password"
            icon="lock"
            label={t('signIn.password')}
            invalidMessage={t('signIn.passwordRequired')}
            isPassword
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => pendingMethod === null && submitPassword()}
          />
          {failure && <Banner icon="alert-circle" tone="danger" message={t(`signIn.failure.${failure}`)} />}
          <View style={styles.actions}>
            <Button
              size="large"
              label={t('signIn.submit')}
              isLoading={pendingMethod === 'password'}
              isDisabled={pendingMethod !== null}
              onPress={submitPassword}
            />
            <Button
              variant="plain"
              icon="key"
              label={t('signIn.useSso')}
              isLoading={pendingMethod === 'sso'}
              isDisabled={pendingMethod !== null}
              onPress={submitSso}
            />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ isDark, colors, tones }) => ({
  screen: { flex: 1, backgroundColor: isDark ? tones.primary.tint : tones.primary.main },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  logo: {
    width: 80,
    height: 80,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.35)',
    borderRadius: radii.card,
  },
  brandText: { textAlign: 'center', color: lightTheme.colors.onFill },
  form: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
}));

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../constants/theme';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'annotation'> {
  icon?: IconName;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Required inside a Sheet, which moves above the keyboard only for its own input component. */
  isInSheet?: boolean;
  /** Not available together with `isInSheet`. */
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  isPassword = false,
  isInSheet,
  ref,
  onFocus,
  onBlur,
  ...textInputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { multiline, maxLength, value = '' } = textInputProps;
  const hasError = error !== undefined;

  const inputProps: TextInputProps = {
    'aria-label': label,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.secondaryText,
    style: [styles.input, multiline && styles.multilineInput],
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
    ...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false }),
    ...textInputProps,
  };

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      annotation={multiline && maxLength ? `${value.length}/${maxLength}` : undefined}
    >
      <View style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}>
        {icon && <Icon name={icon} tone={hasError ? 'danger' : 'primary'} />}
        {isInSheet ? <BottomSheetTextInput {...inputProps} /> : <TextInput ref={ref} {...inputProps} />}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: tones.primary.main },
  invalidFrame: { borderColor: tones.danger.main },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.mainControl - 2,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 88, textAlignVertical: 'top' },
}));

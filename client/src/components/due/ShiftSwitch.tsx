import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useUserServices } from '../../hooks/useServices';
import { AppSwitch } from '../AppSwitch';
import { AppText } from '../AppText';
import { HEADER_FONT_SCALE } from '../ScreenLayout';
import { showToast } from '../Toast';
import { Touchable } from '../Touchable';

export function ShiftSwitch() {
  const { t } = useTranslation();
  const { shift } = useUserServices();
  const isOnShift = useStore(shift.store, ({ endsAt }) => endsAt !== null);
  const [isSwitching, setIsSwitching] = useState(false);
  const deliveryText = t(isOnShift ? 'due.shift.live' : 'due.shift.delayed');

  async function startShift() {
    const outcome = await shift.startShift();
    if (outcome !== 'started') showToast(t(`due.shift.${outcome}`), { isError: true });
  }

  function toggleShift() {
    setIsSwitching(true);
    void (isOnShift ? shift.endShift() : startShift()).finally(() => setIsSwitching(false));
  }

  // The label is part of the control, which makes the target large enough for a gloved thumb.
  return (
    <Touchable
      role="switch"
      aria-label={t('due.shift.label')}
      aria-checked={isOnShift}
      accessibilityHint={deliveryText}
      disabled={isSwitching}
      onPress={toggleShift}
      style={styles.control}
    >
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {t('due.shift.label')}
        </AppText>
        <AppText
          variant="caption"
          color={isOnShift ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={styles.delivery}
        >
          {deliveryText}
        </AppText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <AppSwitch label={t('due.shift.label')} value={isOnShift} onChange={toggleShift} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', maxWidth: '60%', gap: spacing.sm },
  text: { flexShrink: 1, alignItems: 'flex-end' },
  delivery: { fontWeight: '500', textAlign: 'right' },
  indicator: { pointerEvents: 'none' },
});

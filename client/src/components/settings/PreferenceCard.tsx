import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserServices } from '../../hooks/useServices';
import { UNIT_SYSTEMS } from '../../stores/preferenceStore';
import { Card } from '../Card';
import { Field } from '../Field';
import { SegmentedControl } from '../SegmentedControl';

export function PreferenceCard() {
  const { t } = useTranslation();
  const { preferences, guidance } = useUserServices();
  const { unitSystem, navigationApp } = useStore(preferences.store);

  return (
    <Card>
      <Field label={t('settings.units')} annotation={t(`settings.unitExamples.${unitSystem}`)}>
        <SegmentedControl
          label={t('settings.units')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.unitSystem.${value}`) }))}
          value={unitSystem}
          onChange={(value) => preferences.updatePreferences({ unitSystem: value })}
        />
      </Field>
      <Field label={t('settings.navigation')}>
        <SegmentedControl
          label={t('settings.navigation')}
          options={guidance.navigationApps.map((value) => ({
            value,
            label: t(`settings.navigationApp.${value}`),
          }))}
          value={navigationApp}
          onChange={(value) => preferences.updatePreferences({ navigationApp: value })}
        />
      </Field>
    </Card>
  );
}

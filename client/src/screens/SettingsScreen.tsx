import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { MenuCard, MenuRow } from '../components/MenuRow';
import { ScreenLayout } from '../components/ScreenLayout';
import { NotificationCard } from '../components/settings/NotificationCard';
import { PreferenceCard } from '../components/settings/PreferenceCard';
import { ProfileCard } from '../components/settings/ProfileCard';
import { useConfirmation } from '../hooks/useConfirmation';
import { useServices, useUser, useUserServices } from '../hooks/useServices';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const requestConfirmation = useConfirmation();
  const isSupervisor = useUser().role === 'supervisor';
  const queuedCount = useStore(useUserServices().queue.store, (state) => state.items.length);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message:
        queuedCount === 0
          ? t('settings.signOutMessage')
          : t('settings.signOutQueued', { count: queuedCount }),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <ScreenLayout title={t('settings.title')} isScrollable>
      <ProfileCard />
      <MenuCard>
        {isSupervisor && (
          <MenuRow
            icon="truck"
            label={t('plans.title')}
            detail={t('settings.plansHint')}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
        <MenuRow
          icon="upload-cloud"
          tone={queuedCount === 0 ? 'primary' : 'warning'}
          label={t('sync.title')}
          detail={queuedCount === 0 ? t('sync.empty') : t('settings.unsentCount', { count: queuedCount })}
          onPress={() => navigation.navigate('Sync')}
        />
        <MenuRow
          icon="lock"
          label={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </MenuCard>
      <NotificationCard />
      <PreferenceCard />
      <Button
        variant="tinted"
        tone="danger"
        icon="log-out"
        label={t('settings.signOut')}
        onPress={confirmSignOut}
      />
    </ScreenLayout>
  );
}

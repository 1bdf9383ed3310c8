import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { radii, sizes, spacing } from '../../constants/theme';
import { useUserServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Badge, BadgeRow } from '../Badge';
import { Card } from '../Card';

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function ProfileCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, organization, teams } = useStore(useUserServices().account.store);
  const ownTeams = teams.filter(({ id }) => user.teamIds.includes(id));

  return (
    <Card accessible>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="section" color="onFill" maxFontSizeMultiplier={1}>
            {getInitials(user.name)}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="section">{user.name}</AppText>
          <AppText variant="detail" color="secondary">
            {user.email}
          </AppText>
          {organization && (
            <AppText variant="detail" color="secondary">
              {organization.name}
            </AppText>
          )}
        </View>
      </View>
      <BadgeRow>
        <Badge icon="user" tone="primary" label={t(`settings.role.${user.role}`)} />
        {ownTeams.map(({ id, name }) => (
          <Badge key={id} icon="users" tone="neutral" label={name} />
        ))}
      </BadgeRow>
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mainControl,
    height: sizes.mainControl,
    borderRadius: radii.round,
    backgroundColor: tones.primary.main,
  },
  text: { flex: 1 },
}));

import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/scales';

const PRIVACY_TOPICS = ['data', 'notifications', 'network'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { getAppVersion } = useServices();
  const openRoute = useOpenRoute();

  return (
    <Screen hasGlow>
      <ScreenScrollView>
        <View style={styles.identity}>
          <Logo />
          <AppText role="heading" variant="title" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('about.version', { version: getAppVersion() })}
          </AppText>
        </View>
        <SectionHeader title={t('about.privacy.title')} />
        <Stack gap="lg">
          <Card>
            {PRIVACY_TOPICS.map((topic) => (
              <View key={topic} style={styles.topic}>
                <ListRow
                  title={t(`about.privacy.${topic}.title`)}
                  subtitle={t(`about.privacy.${topic}.detail`)}
                />
              </View>
            ))}
          </Card>
          <Card>
            <ListRow
              icon={Scale}
              title={t('about.licenses')}
              hasChevron
              onPress={() => openRoute({ name: 'licenses' })}
            />
          </Card>
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: SPACING.md },
  topic: { paddingVertical: SPACING.xs },
  name: { marginTop: 20 },
});

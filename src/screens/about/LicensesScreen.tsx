import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import { SPACING } from '../../theme/scales';
import licenses from './licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  return (
    <Screen>
      <ScreenList
        title={t('about.licenses')}
        data={licenses}
        extraData={expandedName}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license, text }, index }) => (
          <CardSegment index={index} count={licenses.length}>
            <ListRow
              title={name}
              subtitle={license}
              trailing={
                <Icon
                  icon={name === expandedName ? ChevronUp : ChevronDown}
                  size={18}
                  color="secondaryText"
                />
              }
              aria-expanded={name === expandedName}
              onPress={() => setExpandedName(name === expandedName ? null : name)}
            />
            {name === expandedName && (
              <AppText variant="detail" color="secondaryText" style={styles.text}>
                {text}
              </AppText>
            )}
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.lg, paddingTop: 0 },
});

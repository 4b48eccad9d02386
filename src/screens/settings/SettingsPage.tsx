import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../state/routes';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface SettingsPageProps {
  title: string;
  intro?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function SettingsPage({ title, intro, footer, children }: SettingsPageProps) {
  const navigation = useAppNavigation();
  return (
    <Screen
      scroll
      header={<NavigationHeader scrolledTitle={title} onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      <View style={styles.heading}>
        <Text heading variant="largeTitle">
          {title}
        </Text>
        {intro ? <Text color="secondaryText">{intro}</Text> : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xl },
});

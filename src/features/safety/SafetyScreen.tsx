import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SAFETY_ARTICLES, SAFETY_CAVEAT, type SafetyArticle } from '@core/safety/articles';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { Page } from '@ui/Page';
import { Panel } from '@ui/Panel';
import { GAP, useTrekTheme } from '@ui/theme';
import { ContactList } from './ContactList';
import { DescendNow } from './DescendNow';
import { useLargeText } from './useLargeText';

const ICONS: Record<SafetyArticle['id'], GlyphName> = {
  ams: 'head-alert-outline',
  hace: 'brain',
  hape: 'lungs',
  descent: 'trending-down',
  rescue: 'helicopter',
};

const IN_ORDER = [...SAFETY_ARTICLES].sort((a, b) => a.order - b.order);

function ArticleCard({ article }: { article: SafetyArticle }): ReactElement {
  const { colors } = useTrekTheme();
  const largeText = useLargeText();
  const isDeadly = article.id === 'hace' || article.id === 'hape';
  return (
    <Panel onPress={() => router.navigate(`/help/${article.id}`)}>
      <View style={styles.heading}>
        <Glyph
          name={ICONS[article.id]}
          color={isDeadly ? colors.error : colors.primary}
          size={28}
        />
        <Text variant="titleLarge" style={styles.title}>
          {article.title}
        </Text>
        <Glyph name="chevron-right" color={colors.onSurfaceVariant} size={26} />
      </View>
      <Text style={[largeText, styles.summary]}>{article.summary}</Text>
    </Panel>
  );
}

function SafetyPage({ kind }: { kind: 'tab' | 'safety' }): ReactElement {
  return (
    <Page title="Safety" kind={kind}>
      <DescendNow />
      {IN_ORDER.map((article) => (
        <ArticleCard key={article.id} article={article} />
      ))}
      <Text role="heading" variant="titleLarge" style={styles.section}>
        Emergency contacts
      </Text>
      <ContactList />
      <Text variant="bodyMedium">{SAFETY_CAVEAT}</Text>
    </Page>
  );
}

export function SafetyTab(): ReactElement {
  return <SafetyPage kind="tab" />;
}

/** Safety on top of another page, which is still there afterwards. */
export function SafetyOverlay(): ReactElement {
  return <SafetyPage kind="safety" />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  title: { flex: 1 },
  summary: { marginTop: -6 },
  section: { marginTop: GAP },
});

import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { SAFETY_ARTICLES, SAFETY_CAVEAT, type SafetyArticle } from '@core/safety/articles';
import { ActionButton } from '@ui/ActionButton';
import { Page } from '@ui/Page';
import { ArticleBody } from './ArticleBody';
import { ContactList } from './ContactList';
import { RescuePosition } from './RescuePosition';

const RESCUE = { id: 'rescue', label: 'Rescue steps' };

/** The card that the reader of each is likely to need next. */
const NEXT_CARD: Record<SafetyArticle['id'], { id: string; label: string }> = {
  ams: { id: 'descent', label: 'Descent rules' },
  hace: RESCUE,
  hape: RESCUE,
  descent: RESCUE,
  rescue: { id: 'contacts', label: 'Emergency contacts' },
};

export function SafetyCardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (id === 'contacts') {
    return (
      <Page title="Emergency contacts" kind="safety">
        <ContactList />
      </Page>
    );
  }
  const article = SAFETY_ARTICLES.find((candidate) => candidate.id === id);
  if (!article) return <Redirect href="/help" />;
  const next = NEXT_CARD[article.id];
  return (
    <Page title={article.title} kind="safety">
      {article.id === 'rescue' && <RescuePosition />}
      <ArticleBody markdown={article.bodyMarkdown} />
      <ActionButton mode="contained" onPress={() => router.push(`/help/${next.id}`)}>
        {next.label}
      </ActionButton>
      <Text variant="bodyMedium">{SAFETY_CAVEAT}</Text>
    </Page>
  );
}

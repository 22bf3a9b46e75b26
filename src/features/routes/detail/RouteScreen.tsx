import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Divider, Text } from 'react-native-paper';
import type { PackContent } from '@core/pack/content';
import type { TrekRoute } from '@core/pack/route';
import { dayPlanOf } from '@core/planning/dayPlan';
import { furtherFacts, headlineFacts } from '@core/planning/routeFacts';
import { gradeOf } from '@core/routes/grade';
import { useHeightUnit } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { Page } from '@ui/Page';
import { Panel } from '@ui/Panel';
import { useTrekTheme } from '@ui/theme';
import { openComparison } from '../compare/openComparison';
import { FactGrid } from '../FactGrid';
import { PackGate, SampleNotice } from '../PackGate';
import { ProfilePanel } from '../profile/ProfilePanel';
import { RouteTags } from '../RouteTags';
import { SectionTitle } from '../SectionTitle';
import { DayCard } from './DayCard';
import { CheckPanel, OldCheckNotice } from './GroundCheck';
import { RouteActions } from './RouteActions';

function RouteDetail({ route, content }: { route: TrekRoute; content: PackContent }): ReactElement {
  const unit = useHeightUnit();
  const days = useMemo(() => dayPlanOf(route, content.days), [route, content]);
  // The day cards start below the fold, so the top of the page does not wait for them.
  const listedDays = useDeferredValue(days, []);
  const { reasons } = gradeOf({ highPointM: route.highPointM, days }, unit);
  const missedDays = route.lastCheckedMonth ? route.evidence?.missedDays : undefined;
  const actions = <RouteActions routeId={route.id} />;
  // Pinned, two large buttons would cover a third of the screen.
  const hasFooter = !useTrekTheme().isLargeText;
  return (
    <Page title="Route" kind="stack" footer={hasFooter && actions}>
      <SampleNotice />
      <Text role="heading" variant="headlineMedium">
        {route.name}
      </Text>
      <RouteTags route={route} />
      <Text variant="bodyLarge">{route.summary}</Text>
      <OldCheckNotice route={route} />
      {!hasFooter && actions}
      <Panel>
        <FactGrid facts={headlineFacts(route, unit)} kind="headline" />
        <Divider />
        <FactGrid facts={furtherFacts(route, days, unit)} kind="further" />
        <Divider />
        <Text variant="bodyMedium">
          <Text variant="labelLarge">Why it is {route.difficulty}.</Text> {reasons.join(' ')}
        </Text>
      </Panel>
      <ProfilePanel key={route.id} route={route} days={days} />
      <SectionTitle title="Day by day" hint="Tap a day to see it on the map." />
      {listedDays.map((day) => (
        <DayCard
          key={day.dayNo}
          day={day}
          isLast={day.dayNo === days.length}
          isUnchecked={missedDays?.includes(day.dayNo) ?? false}
        />
      ))}
      {listedDays.length > 0 && <CheckPanel route={route} />}
      {content.routes.length > 1 && (
        <ActionButton icon="compare-horizontal" onPress={() => openComparison(route)}>
          Compare with another route
        </ActionButton>
      )}
    </Page>
  );
}

export function RouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PackGate title="Route" kind="stack">
      {(content) => {
        const route = content.routes.find((candidate) => candidate.id === id);
        if (route) return <RouteDetail route={route} content={content} />;
        return (
          <Page title="Route" kind="stack">
            <EmptyPrompt
              icon="map-marker-question-outline"
              title="This route is not in your map"
              action={{ label: 'See all routes', onPress: () => router.dismissTo('/routes') }}
            >
              An update may have renamed or removed it.
            </EmptyPrompt>
          </Page>
        );
      }}
    </PackGate>
  );
}

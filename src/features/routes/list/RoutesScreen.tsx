import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { countText } from '@core/format/figures';
import { GRADES, type TrekRoute } from '@core/pack/route';
import { gradeText } from '@core/planning/routeFacts';
import { ANY_ROUTE, DAY_SPANS, sortOut, type DaySpan } from '@core/planning/routeFilter';
import { track } from '@state/analytics/analytics';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { HeaderAction } from '@ui/HeaderAction';
import { Page, pageContent } from '@ui/Page';
import { GAP } from '@ui/theme';
import { openComparison } from '../compare/openComparison';
import { PackGate, SampleNotice } from '../PackGate';
import { SectionTitle } from '../SectionTitle';
import { FilterChips } from './FilterChips';
import { RouteCard } from './RouteCard';

const GRADE_OPTIONS = GRADES.map((value) => ({ value, label: gradeText(value) }));
const SPAN_OPTIONS = Object.entries(DAY_SPANS).map(([value, { label }]) => ({
  value: value as DaySpan,
  label,
}));

type Row = TrekRoute | { id: string; title: string; hint: string };

function section(title: string, hint: string, routes: TrekRoute[]): Row[] {
  if (routes.length === 0) return [];
  return [{ id: title, title, hint: `${countText(routes.length, 'route')} ${hint}` }, ...routes];
}

function RouteList({ routes }: { routes: TrekRoute[] }): ReactElement {
  const [filter, setFilter] = useState(ANY_ROUTE);
  const { checked, unchecked } = sortOut(routes, filter);
  const ceilingM = Math.max(...routes.map((route) => route.highPointM));
  const compare = (): void => openComparison(...[...checked, ...unchecked].slice(0, 2));
  const filters = (
    <View style={{ gap: GAP }}>
      <SampleNotice />
      <View>
        <FilterChips
          label="Difficulty"
          options={GRADE_OPTIONS}
          chosen={filter.grades}
          onChange={(grades) => {
            track('route_filter', { by: 'difficulty' });
            setFilter({ ...filter, grades });
          }}
        />
        <FilterChips
          label="Days"
          options={SPAN_OPTIONS}
          chosen={filter.spans}
          onChange={(spans) => {
            track('route_filter', { by: 'days' });
            setFilter({ ...filter, spans });
          }}
        />
      </View>
    </View>
  );
  return (
    <Page
      title="Routes"
      kind="tab"
      hasOwnScroll
      actions={
        routes.length > 1 && (
          <HeaderAction icon="compare-horizontal" label="Compare" onPress={compare} />
        )
      }
    >
      <FlatList
        data={[
          ...section('Walked on the ground', 'matched to dated GPS recordings', checked),
          ...section('Not ground-checked', 'that no recording confirms yet', unchecked),
        ]}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) =>
          'title' in item ? (
            <SectionTitle title={item.title} hint={item.hint} />
          ) : (
            <RouteCard route={item} ceilingM={ceilingM} />
          )
        }
        initialNumToRender={4}
        contentContainerStyle={pageContent}
        ListHeaderComponent={filters}
        ListEmptyComponent={
          <EmptyPrompt
            icon="filter-remove-outline"
            title="No route matches"
            action={{ label: 'Clear filters', onPress: () => setFilter(ANY_ROUTE) }}
          >
            Try another difficulty or number of days.
          </EmptyPrompt>
        }
      />
    </Page>
  );
}

export function RoutesScreen(): ReactElement {
  return (
    <PackGate title="Routes" kind="tab">
      {({ routes }) => <RouteList routes={routes} />}
    </PackGate>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { PackContent } from '@core/pack/content';
import type { TrekRoute } from '@core/pack/route';
import { dayPlanOf } from '@core/planning/dayPlan';
import { comparedFacts } from '@core/planning/routeFacts';
import { profileOf } from '@core/profile/profile';
import { useHeightUnit } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { Page } from '@ui/Page';
import { Panel } from '@ui/Panel';
import { GAP, useTrekTheme } from '@ui/theme';
import { PackGate, SampleNotice } from '../PackGate';
import { Axes } from '../profile/Axes';
import { Ridge } from '../profile/Ridge';
import { useChartFrame } from '../profile/useChartFrame';
import { FactTable, type FactColumn } from './FactTable';
import { RoutePicker } from './RoutePicker';

function Comparison({ content }: { content: PackContent }): ReactElement {
  const { routes } = content;
  const { colors } = useTrekTheme();
  const unit = useHeightUnit();
  const ids = useLocalSearchParams<{ left?: string; right?: string }>();
  const left = routes.find(({ id }) => id === ids.left) ?? routes[0]!;
  const others = routes.filter((route) => route !== left);
  const right = others.find(({ id }) => id === ids.right) ?? others[0] ?? left;

  const profiles = useMemo(
    () => [left, right].map((one) => profileOf(one.geometry)),
    [left, right],
  );
  const { frame, onLayout } = useChartFrame(profiles);
  const show = (first: TrekRoute, second: TrekRoute): void =>
    router.setParams({ left: first.id, right: second.id });
  const column = (route: TrekRoute, color: string): FactColumn => ({
    name: route.name,
    color,
    facts: comparedFacts(route, dayPlanOf(route, content.days), unit),
  });
  return (
    <Page title="Compare" kind="stack">
      <SampleNotice />
      <View style={styles.pair}>
        {/* Choosing the other side's route swaps the two. */}
        <RoutePicker
          chosen={left}
          routes={routes}
          color={colors.primary}
          onChoose={(route) => show(route, route === right ? left : right)}
        />
        <RoutePicker
          chosen={right}
          routes={routes}
          color={colors.route}
          onChoose={(route) => show(route === left ? right : left, route)}
        />
      </View>
      <Panel>
        <View role="img" accessible aria-label="Both profiles on one scale" onLayout={onLayout}>
          <Svg width={frame.width} height={frame.height}>
            <Axes frame={frame} />
            <Ridge profile={profiles[0]!} plot={frame.plot} color={colors.primary} />
            <Ridge profile={profiles[1]!} plot={frame.plot} color={colors.route} />
          </Svg>
        </View>
      </Panel>
      <Panel>
        <FactTable columns={[column(left, colors.primary), column(right, colors.route)]} />
      </Panel>
      {[left, right].map(({ id, name }, side) => (
        <ActionButton
          key={side}
          mode="outlined"
          onPress={() => router.push({ pathname: '/route/[id]', params: { id } })}
        >
          {`Open ${name}`}
        </ActionButton>
      ))}
    </Page>
  );
}

export function CompareScreen(): ReactElement {
  return (
    <PackGate title="Compare" kind="stack">
      {(content) => <Comparison content={content} />}
    </PackGate>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });

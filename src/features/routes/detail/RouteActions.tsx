import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { followRoute, stopFollowing, useFollowing } from '@state/follow/follow';
import { useMapSubject } from '@state/mapSubject';
import { ActionButton } from '@ui/ActionButton';
import { showOnMap } from './showOnMap';

export function RouteActions({ routeId }: { routeId: string }): ReactElement {
  const isFollowed = useFollowing((following) => following.routeId === routeId);
  const follow = (): void => {
    followRoute(routeId);
    useMapSubject.setState({ subject: null });
    router.dismissTo('/');
  };
  return (
    <View style={styles.actions}>
      <ActionButton mode="outlined" style={styles.action} onPress={() => showOnMap(routeId)}>
        Show on map
      </ActionButton>
      <ActionButton
        mode={isFollowed ? 'outlined' : 'contained'}
        style={styles.action}
        onPress={isFollowed ? stopFollowing : follow}
      >
        {isFollowed ? 'Stop following' : 'Follow this route'}
      </ActionButton>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 12 },
});

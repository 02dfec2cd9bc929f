import { CommonActions, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RootParams, RouteName, TabName } from './params';

export function useAppNavigation(): StackNavigationProp<RootParams> {
  return useNavigation<StackNavigationProp<RootParams>>();
}

/** Opens a route that a registry named. */
export function useOpenRoute(): (route: RouteName | TabName, params?: Record<string, string>) => void {
  const navigation = useAppNavigation();
  return (route, params) => navigation.dispatch(CommonActions.navigate(route, params));
}

import {
  useLinkProps,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import type { ConsoleRoutes, PageName } from '../types/navigation';

/** Returns the props that make a pressable an anchor to `page`. */
export function usePageLink(
  page: PageName,
  id?: string
): ReturnType<typeof useLinkProps> {
  return useLinkProps<Record<string, ConsoleRoutes[PageName]>>({
    screen: page,
    params: { id },
  });
}

export function useOpenPage(): (page: PageName, id?: string) => void {
  const navigation = useNavigation<NavigationProp<ConsoleRoutes>>();
  return (page, id) => navigation.navigate(page, { id });
}

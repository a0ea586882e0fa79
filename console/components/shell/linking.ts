import {
  findFocusedRoute,
  type LinkingOptions,
} from '@react-navigation/native';
import * as v from 'valibot';
import { idSchema } from '../../../domain/schemas';
import type { ConsoleRoutes, PageName } from '../../types/navigation';

/**
 * Addresses are `?page=member&id=…`. A query string needs no rewrite rule, so
 * a reload works on any static host and under any directory.
 */
export const LINKING: LinkingOptions<ConsoleRoutes> = {
  prefixes: [],

  getStateFromPath(path) {
    const { searchParams } = new URL(path, location.origin);
    const name = searchParams.get('page');
    const id = searchParams.get('id');
    const params = v.is(idSchema, id) ? { id } : {};
    return name === null ? undefined : { routes: [{ name, params }] };
  },

  getPathFromState(state) {
    const route = findFocusedRoute(state);
    const params: ConsoleRoutes[PageName] = route?.params;
    const searchParams = new URLSearchParams(location.search);
    searchParams.set('page', route?.name ?? '');
    searchParams.delete('id');
    if (params?.id !== undefined) {
      searchParams.set('id', params.id);
    }
    return `${location.pathname}?${searchParams}`;
  },
};

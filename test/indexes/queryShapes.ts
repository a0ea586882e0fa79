import { readdirSync } from 'node:fs';
import {
  ARGUMENT_CHOICES,
  listCombinations,
  SUMMED_FIELDS,
} from './queryCatalogue';

const EQUALITY_MODES = {
  '==': 'ASCENDING',
  'in': 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

export const QUERY_BUILDERS = Object.fromEntries(
  readdirSync('domain/queries')
    .flatMap((fileName) =>
      Object.entries(require(`../../domain/queries/${fileName}`))
    )
    .filter(([name]) => /^build\w+Query$/.test(name))
);

/** An index must have the `prefix` fields in any order, then exactly the `suffix`. */
export function getShape({ spec, summedFields = [] }) {
  const { collection, filters, orderBy } = spec;
  const rangeFilter = filters.find(
    ([, operator]) => !(operator in EQUALITY_MODES)
  );
  const [sortField, direction] = orderBy ?? [rangeFilter?.[0], 'asc'];
  if (rangeFilter && rangeFilter[0] !== sortField) {
    throw new Error(
      `${collection} has a range on ${rangeFilter[0]} but is ordered by ${sortField}`
    );
  }
  return {
    collection,
    isSum: summedFields.length > 0,
    prefix: filters
      .filter(([, operator]) => operator in EQUALITY_MODES)
      .map(([field, operator]) => `${field} ${EQUALITY_MODES[operator]}`),
    suffix: [
      ...(sortField
        ? [`${sortField} ${direction === 'asc' ? 'ASCENDING' : 'DESCENDING'}`]
        : []),
      ...summedFields.map((field) => `${field} ASCENDING`),
    ],
  };
}

export function listQueries() {
  return Object.entries(ARGUMENT_CHOICES).flatMap(([builderName, choices]) =>
    listCombinations(choices).map((values) => ({
      builderName,
      spec: QUERY_BUILDERS[builderName](...values),
      summedFields: SUMMED_FIELDS[builderName],
    }))
  );
}

export function listQueryShapes() {
  return listQueries().map(getShape);
}

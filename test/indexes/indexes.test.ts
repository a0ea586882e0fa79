// The emulator serves any query, so this applies Firestore's documented rules.
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { ARGUMENT_CHOICES } from './queryCatalogue';
import { listQueryShapes, QUERY_BUILDERS } from './queryShapes';

const MAX_COMPOSITE_INDEX_COUNT = 200;

function hasSingleFieldIndex(collection, fieldAndMode) {
  const [field, mode] = fieldAndMode.split(' ');
  const findOverride = (path) =>
    fieldOverrides.find(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === collection && fieldPath === path
    );
  const override = findOverride(field) ?? findOverride('*');
  return (
    override === undefined ||
    override.indexes.some(({ order }) => order === mode)
  );
}

/** Merging is not relied on for sums or for `array-contains`. */
function canMergeIndexes({ prefix, isSum }) {
  return !isSum && !prefix.some((field) => field.endsWith('CONTAINS'));
}

/** Returns the equality fields that `index` serves for `shape`, or null if it is of no use. */
function getServedFields(index, shape) {
  const fields = index.fields.map(
    ({ fieldPath, order, arrayConfig }) =>
      `${fieldPath} ${order ?? arrayConfig}`
  );
  const prefix = fields.slice(0, fields.length - shape.suffix.length);
  const isUsable =
    index.collectionGroup === shape.collection &&
    fields.slice(prefix.length).join() === shape.suffix.join() &&
    prefix.every((field) => shape.prefix.includes(field)) &&
    (prefix.length === shape.prefix.length || canMergeIndexes(shape));
  return isUsable ? prefix : null;
}

function isServed(shape) {
  const { collection, prefix, suffix } = shape;
  const needsNoComposite =
    canMergeIndexes(shape) && (prefix.length === 0 || suffix.length === 0);
  if (
    needsNoComposite &&
    [...prefix, ...suffix].every((field) =>
      hasSingleFieldIndex(collection, field)
    )
  ) {
    return true;
  }
  const servedFields = indexes.flatMap(
    (index) => getServedFields(index, shape) ?? []
  );
  return (
    prefix.length > 0 && prefix.every((field) => servedFields.includes(field))
  );
}

test('the catalogue has every query builder', () => {
  expect(Object.keys(ARGUMENT_CHOICES).sort()).toEqual(
    Object.keys(QUERY_BUILDERS).sort()
  );
});

test('every query is served by the declared indexes', () => {
  expect(listQueryShapes().filter((shape) => !isServed(shape))).toEqual([]);
});

test('a query with no index is detected', () => {
  expect(
    isServed({
      collection: 'transactions',
      prefix: ['amount ASCENDING'],
      suffix: [],
    })
  ).toBe(false);
});

test('every declared index serves a query', () => {
  const shapes = listQueryShapes();
  expect(
    indexes.filter(
      (index) => !shapes.some((shape) => getServedFields(index, shape))
    )
  ).toEqual([]);
});

test('the indexes fit Firestore’s lowest limit', () => {
  expect(indexes.length).toBeLessThanOrEqual(MAX_COMPOSITE_INDEX_COUNT);
});

import fc from 'fast-check';
import { computeMindMapLayout } from './mindMapLayout';
import { buildMindTree, getDefaultCollapsedIds } from './mindTree';
import { estimateLineCount } from './textMeasure';

/** `sections` holds each section's title followed by those of its points. */
function buildTree(sections) {
  const createNode = (id, parentId, order, title) => ({ id, parentId, order, title, startMs: 0 });
  return buildMindTree([
    createNode('root', null, 0, 'How photosynthesis works'),
    ...sections.flatMap(([title, ...points], index) => [
      createNode(`${index}`, 'root', index, title),
      ...points.map((point, order) => createNode(`${index}-${order}`, `${index}`, order, point)),
    ]),
  ]);
}

function isOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function checkLayouts(isValid) {
  const sections = fc.array(fc.array(fc.lorem({ maxCount: 14 }), { minLength: 1, maxLength: 6 }), {
    minLength: 1,
    maxLength: 8,
  });
  const collapsedIds = fc.subarray(['0', '1', '2', '3']);
  const property = fc.property(
    sections,
    collapsedIds,
    fc.constantFrom(1, 1.4),
    (titles, ids, fontScale) =>
      isValid(computeMindMapLayout(buildTree(titles), new Set(ids), fontScale)),
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
}

test('no two nodes overlap', () => {
  checkLayouts(({ boxes }) =>
    boxes.every((box) => boxes.every((other) => other === box || !isOverlapping(box, other))),
  );
});

test('every node lies within the map', () => {
  checkLayouts(({ boxes, size }) =>
    boxes.every(
      (box) =>
        box.top >= 0 && box.top + box.height <= size.height && box.left + box.width <= size.width,
    ),
  );
});

test('a map of 300 nodes opens with only its sections', () => {
  const root = buildTree(Array(30).fill(Array(10).fill('Topic')));

  expect(computeMindMapLayout(root, getDefaultCollapsedIds(root), 1).boxes).toHaveLength(31);
});

test('a title without spaces wraps by character', () => {
  expect(estimateLineCount('光'.repeat(25), 10)).toBe(3);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findLoops, storedRoles, subtreeTotals } from '../src';

const seeded = { seed: 4, numRuns: 200 };
const links = (text) => new Map(text.split(' ').map((link) => [link[0], link[2] ?? null]));

function ancestors(parents, node) {
  const found = new Set();
  for (let next = parents.get(node); next != null && !found.has(next); next = parents.get(next)) found.add(next);
  return found;
}

describe('findLoops', () => {
  it.each([
    ['a b>a c>b', []],
    ['a>a', [['a']]],
    ['a>b b>c c>a', [['a', 'b', 'c']]],
    ['x>a a>b b>a', [['a', 'b']]],
    [
      'a>b b>a c>d d>c e>z',
      [
        ['a', 'b'],
        ['c', 'd'],
      ],
    ],
  ])('%s', (text, loops) => expect(findLoops(links(text))).toEqual(loops));

  it('names exactly the nodes that are their own ancestor', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.nat(15)), { maxLength: 15 }), (targets) => {
        const parents = new Map(targets.map((target, node) => [`${node}`, target === null ? null : `${target}`]));
        const looped = [...parents.keys()].filter((node) => ancestors(parents, node).has(node));
        expect(findLoops(parents).flat().sort()).toEqual(looped.sort());
      }),
      seeded,
    );
  });
});

describe('subtreeTotals', () => {
  it('agrees with adding up each subtree by itself, in any order of nodes', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(), fc.nat(9), fc.nat()), { maxLength: 30 }), (rows) => {
        const nodes = rows
          .map(([pick, weight, rank], index) => {
            const parent = pick % (index + 1);
            return { id: `${index}`, parentId: parent === index ? null : `${parent}`, weight, rank };
          })
          .sort((a, b) => a.rank - b.rank);
        const parents = new Map(nodes.map(({ id, parentId }) => [id, parentId]));
        const sumUnder = (top) =>
          nodes.reduce((sum, { id, weight }) => sum + (id === top || ancestors(parents, id).has(top) ? weight : 0), 0);
        expect(subtreeTotals(nodes)).toEqual(new Map(nodes.map(({ id }) => [id, sumUnder(id)])));
      }),
      seeded,
    );
  });

  it('takes a line 100,000 deep', () => {
    const nodes = Array.from({ length: 100_000 }, (_, n) => ({ id: `${n}`, parentId: `${n - 1}`, weight: 1 }));
    expect(subtreeTotals(nodes).get('0')).toBe(100_000);
  });
});

it('stores roles once each, in order, with employee', () => {
  expect(storedRoles(['admin', 'hr', 'admin'])).toEqual(['employee', 'hr', 'admin']);
  expect(storedRoles()).toEqual(['employee']);
});

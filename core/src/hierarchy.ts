import { type Role, roles } from './contract/common';

/** Each node's parent: a person's manager, or a unit's parent unit. A node that is not a key is a top. */
export type Parents = ReadonlyMap<string, string | null>;

/** Every loop, each in the order of its links. Nodes that merely hang under a loop are not part of it. */
export function findLoops(parents: Parents): string[][] {
  const loops: string[][] = [];
  const seen = new Set<string>();
  for (const start of parents.keys()) {
    const walk: string[] = [];
    let node: string | null | undefined = start;
    for (; node != null && !seen.has(node); node = parents.get(node)) {
      seen.add(node);
      walk.push(node);
    }
    const entry = node == null ? -1 : walk.indexOf(node);
    if (entry >= 0) loops.push(walk.slice(entry));
  }
  return loops;
}

export interface WeightedNode {
  id: string;
  parentId: string | null;
  weight: number;
}

/** Each node's weight plus that of all the given nodes under it. Linear, and not recursive, however deep the tree. */
export function subtreeTotals(nodes: WeightedNode[]): Map<string, number> {
  const open = new Map(nodes.map((node) => [node.id, { ...node, childrenLeft: 0 }]));
  const parentOf = ({ parentId }: WeightedNode) => (parentId === null ? undefined : open.get(parentId));
  for (const node of nodes) {
    const parent = parentOf(node);
    if (parent) parent.childrenLeft += 1;
  }
  const finished = [...open.values()].filter((node) => node.childrenLeft === 0);
  for (const node of finished) {
    const parent = parentOf(node);
    if (!parent) continue;
    parent.weight += node.weight;
    parent.childrenLeft -= 1;
    if (parent.childrenLeft === 0) finished.push(parent);
  }
  return new Map(finished.map(({ id, weight }) => [id, weight]));
}

/** Roles as they are stored: once each, in a fixed order, and always with `employee`. */
export function storedRoles(granted: readonly Role[] = []): Role[] {
  return roles.filter((role) => role === 'employee' || granted.includes(role));
}

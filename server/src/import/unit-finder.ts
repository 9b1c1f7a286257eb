import { searchKey, unitNameSchema } from '@hr-approval/core';
import { v7 as uuid } from 'uuid';

import type { UnitRecord } from '../units/queries';

const separator = '>';
const maxDepth = 20;

const namesIn = (text: string): string[] => text.split(separator).map((name) => name.trim());
const isShouted = (name: string): boolean => name === name.toUpperCase();

/** Turns a unit's name, or a path such as `Plant > Quality`, into units, and plans those that do not exist yet. */
export class UnitFinder {
  readonly created = new Set<UnitRecord>();
  private readonly byId = new Map<string, UnitRecord>();
  private readonly byName = new Map<string, UnitRecord[]>();
  private readonly found = new Map<string, UnitRecord[]>();

  /** `texts` is every value of the column, so that the result does not depend on the order of the rows. */
  constructor(existing: UnitRecord[], texts: Set<string>) {
    existing.forEach((unit) => this.add(unit));
    const inner = new Set([...texts].flatMap((text) => namesIn(text).slice(1).map(searchKey)));
    // A name that some path places under another unit waits for that path.
    const rank = (text: string): number =>
      inner.has(searchKey(namesIn(text)[0]!)) ? (text.includes(separator) ? 1 : 2) : 0;
    const ranked = [...texts].sort().map((text) => ({ text, rank: rank(text) }));
    for (const { text } of ranked.sort((a, b) => a.rank - b.rank)) this.found.set(text, this.resolve(text));
  }

  /** One unit; several when the name is ambiguous; none when it cannot be a name. */
  find(text: string): UnitRecord[] {
    return this.found.get(text) ?? [];
  }

  nameOf(id: string | null): string | null {
    return (id && this.byId.get(id)?.name) ?? null;
  }

  pathOf(unit: UnitRecord): string {
    const parent = unit.parentUnitId && this.byId.get(unit.parentUnitId);
    return parent ? `${this.pathOf(parent)} ${separator} ${unit.name}` : unit.name;
  }

  /** What to write in a file to mean this unit and none of its namesakes. */
  exactPathOf(unit: UnitRecord): string {
    return unit.parentUnitId ? this.pathOf(unit) : `${separator} ${unit.name}`;
  }

  private add(unit: UnitRecord): void {
    this.byId.set(unit.id, unit);
    const namesakes = this.byName.get(searchKey(unit.name));
    if (namesakes) namesakes.push(unit);
    else this.byName.set(searchKey(unit.name), [unit]);
  }

  private named(name: string): UnitRecord[] {
    const key = searchKey(name);
    const withOtherEnding = key.endsWith('.') ? key.slice(0, -1) : `${key}.`;
    const units = this.byName.get(key) ?? this.byName.get(withOtherEnding) ?? [];
    // Of "ÜRETİM" and "Üretim", a new unit takes the second.
    for (const unit of units) if (this.created.has(unit) && isShouted(unit.name) && !isShouted(name)) unit.name = name;
    return units;
  }

  private childOf(parentUnitId: string | null, name: string): UnitRecord {
    const child = this.named(name).find((unit) => unit.parentUnitId === parentUnitId);
    if (child) return child;
    const unit = { id: uuid(), name, parentUnitId };
    this.add(unit);
    this.created.add(unit);
    return unit;
  }

  private resolve(text: string): UnitRecord[] {
    const whole = this.named(text);
    if (whole.length > 0) return whole;

    const fromTop = text.startsWith(separator);
    const [first = '', ...rest] = namesIn(text).slice(fromTop ? 1 : 0);
    const isName = (name: string): boolean => unitNameSchema.safeParse(name).success && searchKey(name) !== '';
    if (rest.length >= maxDepth || ![first, ...rest].every(isName)) return [];

    const starts = fromTop ? [] : this.named(first);
    const start = starts.length === 1 ? starts[0] : starts.find(({ parentUnitId }) => parentUnitId === null);
    if (!start && starts.length > 1) return starts;
    return [rest.reduce((parent, name) => this.childOf(parent.id, name), start ?? this.childOf(null, first))];
  }
}

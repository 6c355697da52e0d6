import { plainText, type Problem } from '../input/parsed';
import type { Measure } from '../units';
import { essenceOf, keywordOf, quantityOf, secondsOf, Unreadable } from './values';

interface Column {
  at: number;
  key: string;
  /** For the note. */
  label: string;
  unit: string;
}

const BRACKETED = /\(([^()]*)\)$/;

const sentenceCase = (text: string): string => text.slice(0, 1).toUpperCase() + text.slice(1).toLowerCase();

export class Header {
  /** In the order of their keys, so that neither an id nor a note depends on the file's. */
  readonly columns: Column[];
  readonly named = new Map<string, Column>();

  /** `names` stands in for labels in another language. */
  constructor(labels: string[], names?: string[]) {
    this.columns = labels.map((label, at) => {
      const plain = plainText(label);
      const key = names?.[at] ?? keywordOf(plain);
      const column = {
        at,
        key,
        label: sentenceCase(plain.replace(/^\[.*?\] */, '')),
        unit: BRACKETED.exec(plain)?.[1] ?? '',
      };
      const short = keywordOf(plain.replace(BRACKETED, ''));
      if (this.named.get(key)?.key !== key) this.named.set(key, column);
      for (const alias of [short, key.replaceAll(' ', '')])
        if (!this.named.has(alias)) this.named.set(alias, column);
      return column;
    });
    this.columns.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key) || a.at - b.at);
  }
}

const IGNORED = 1;
const READ = 2;

/** One row. It notes which cells were read: those make its id, and the others go into its note. */
export class Row {
  /** Of the parts that `each` had to leave out. */
  readonly problems: Problem[] = [];
  /** The unit that the user chose, for a file that gives none. */
  chosenUnit = '';
  /** Seconds from its time to its end, and 0 without an end. */
  untilEnd: () => number = () => 0;
  private readonly used: (typeof IGNORED | typeof READ)[] = [];
  private readonly remarks: string[] = [];

  constructor(
    readonly file: string,
    private readonly header: Header,
    private readonly cells: string[],
  ) {}

  has(name: string): boolean {
    return this.header.named.has(name);
  }

  /** Looks at a cell, which does not count as reading it. */
  peek(name: string): string {
    return this.cellOf(this.header.named.get(name));
  }

  ignore(name: string): void {
    const column = this.header.named.get(name);
    if (column) this.used[column.at] = IGNORED;
  }

  text(name: string): string {
    return this.take(this.header.named.get(name));
  }

  /** The cell of the file's first column that has not been used, whatever its header. */
  nextText(): string {
    return this.take(this.header.columns.filter(({ at }) => !this.used[at]).sort((a, b) => a.at - b.at)[0]);
  }

  keyword(name: string): string {
    return keywordOf(this.text(name));
  }

  quantity(name: string, measure: Measure, unit = this.header.named.get(name)?.unit): number {
    return quantityOf(this.text(name), measure, unit || this.chosenUnit);
  }

  seconds(name: string): number {
    return secondsOf(this.text(name), /^se[ck]/i.test(this.header.named.get(name)?.unit ?? '') ? 's' : '');
  }

  /** Adds to the note. */
  remark(...texts: string[]): void {
    this.remarks.push(...texts);
  }

  /** Reads the parts of a row one by one, so that a wrong height does not cost the weight beside it. */
  each<Part>(...parts: (() => Part[])[]): Part[] {
    return parts.flatMap((part) => {
      try {
        return part();
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        this.problems.push(error.problem);
        return [];
      }
    });
  }

  /** The remarks, then every cell that nothing has read, under its header. */
  leftovers(): string[] {
    const texts = [...this.remarks];
    for (const column of this.header.columns) {
      const text = this.used[column.at] ? '' : this.cellOf(column);
      if (text !== '') texts.push(column.label ? `${column.label}: ${text}` : text);
    }
    return texts;
  }

  /** The cells that were read, as they are before and after a spreadsheet. */
  essence(): string {
    let essence = '';
    for (const column of this.header.columns) {
      const text = this.used[column.at] === READ ? this.cellOf(column) : '';
      if (text !== '') essence += `\n${column.key}=${essenceOf(text)}`;
    }
    return essence;
  }

  private cellOf(column: Column | undefined): string {
    return (column && this.cells[column.at]?.trim()) ?? '';
  }

  private take(column: Column | undefined): string {
    if (column) this.used[column.at] = READ;
    return this.cellOf(column);
  }
}

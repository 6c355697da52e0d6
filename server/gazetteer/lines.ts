/** Many short lines kept as one string, which takes a fraction of an array's memory and is searched in one pass. */
export class Lines {
  private readonly starts: Uint32Array;

  constructor(private readonly text: string) {
    const starts = [0];
    for (let end = text.indexOf('\n'); end >= 0; end = text.indexOf('\n', end + 1)) starts.push(end + 1);
    starts.push(text.length + 1);
    this.starts = Uint32Array.from(starts);
  }

  get count(): number {
    return this.starts.length - 1;
  }

  at(line: number): string {
    return this.text.slice(this.starts[line], this.starts[line + 1]! - 1);
  }

  /** Visits, in order, each line that holds `part`. */
  eachWith(part: string, visit: (line: number) => void): void {
    let line = 0;
    for (
      let found = this.text.indexOf(part);
      found >= 0;
      found = this.text.indexOf(part, this.starts[line + 1])
    ) {
      while (this.starts[line + 1]! <= found) line += 1;
      visit(line);
    }
  }
}

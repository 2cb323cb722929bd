/** Prints a Markdown table, for docs/performance.md. */
export function printTable(columns: string[], rows: (string | number)[][]): void {
    const lines = [columns, columns.map(() => '---'), ...rows].map(cells => `| ${cells.join(' | ')} |\n`);
    console.log(lines.join(''));
}

/** Prints rows in aligned columns. `columns` maps each heading to a function that gives its cell. */
export function printTable(rows, columns) {
  const cellsOf = (row) => Object.values(columns).map((cell) => String(cell(row) ?? '-'));
  const lines = [Object.keys(columns), ...rows.map(cellsOf)];
  const widths = lines[0].map((_, column) => Math.max(...lines.map((line) => line[column].length)));
  for (const line of lines) {
    console.log(
      line
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    );
  }
}

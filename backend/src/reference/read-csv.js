import { parse } from 'csv-parse/sync';

export function readRecords(table, bytes) {
  const [header, ...rows] = parse(bytes, { bom: true });
  return {
    rows: rows.map((cells) => ({
      record: Object.fromEntries(
        header.map((name, i) => [
          name,
          cells[i] === '' ? table.columns[name].blank : table.columns[name].read(cells[i]),
        ]),
      ),
    })),
  };
}

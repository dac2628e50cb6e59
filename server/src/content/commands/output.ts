import type { ChangeCounts } from "../upsert.ts";
import type { PackId } from "../versions.ts";

/** Aligns the first column left and the others right. */
export function formatTable(header: string[], rows: (string | number)[][]): string {
  const lines = [header, ...rows.map((row) => row.map(String))];
  const widths = header.map((_name, index) =>
    Math.max(...lines.map((cells) => cells[index]?.length ?? 0))
  );
  const alignCell = (cell: string, index: number): string =>
    index === 0 ? cell.padEnd(widths[index] ?? 0) : cell.padStart(widths[index] ?? 0);
  return lines.map((cells) => cells.map(alignCell).join("  ")).join("\n");
}

export function formatChangeCounts(countsByName: Record<string, ChangeCounts>): string[] {
  return Object.entries(countsByName).map(
    ([name, counts]) =>
      `${name}: ${counts.addedCount} added, ${counts.changedCount} changed, ${counts.unchangedCount} unchanged`
  );
}

export function formatPublication(changedPackIds: PackId[], dryRun?: boolean): string {
  const packList = changedPackIds.join(", ") || "none";
  return dryRun
    ? `Dry run, nothing was saved. Versions that would change: ${packList}`
    : `New versions: ${packList}`;
}

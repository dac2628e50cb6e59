import { Command, Option } from "commander";

import type { CommandContext } from "./context.ts";
import { EXPORT_FORMATS, type ExportOptions, runExport } from "./export.ts";
import { type ImportOptions, runImport } from "./import.ts";
import { type ImportAudioOptions, runImportAudio } from "./importAudio.ts";
import { runReport } from "./report.ts";
import { runValidate } from "./validate.ts";

const FILES_HELP = "TSV, CSV or xlsx files, or directories of them (default: server/content)";
const DRY_RUN_HELP = "print the changes without saving them";

export function createProgram(
  context: CommandContext,
  printOutput: (text: string) => void
): Command {
  const program = new Command("content")
    .description(
      "Maintain Mebae's words, kanji, kana, exam items and recordings. See docs/content.md."
    )
    .showHelpAfterError();

  program
    .command("validate")
    .description("check content files, without a database")
    .argument("[files...]", FILES_HELP)
    .action(async (paths: string[]) => printOutput(await runValidate(paths, context)));

  program
    .command("import")
    .description("add and update rows by id, in one transaction")
    .argument("[files...]", FILES_HELP)
    .option("--dry-run", DRY_RUN_HELP)
    .option("--prune", "delete words and exam items that server/content lacks, unless in use")
    .action(async (paths: string[], options: ImportOptions) =>
      printOutput(await runImport(paths, options, context))
    );

  program
    .command("export")
    .description("write the database's content as files for a spreadsheet")
    .argument("<directory>", "the output directory")
    .addOption(
      new Option("--format <format>", "the file format").choices(EXPORT_FORMATS).default("csv")
    )
    .option("--overwrite", "replace existing files")
    .action(async (directory: string, options: ExportOptions) =>
      printOutput(await runExport(directory, options, context))
    );

  program
    .command("import-audio")
    .description("match MP3 files to words and kana, and store them")
    .argument("<directory>", "files named word【reading】.mp3 or <id>.mp3, or Kanji alive's files")
    .option("--credit <name>", "who made the recordings; required for <id>.mp3")
    .option("--license <name>", "their license; required with --credit")
    .option("--url <url>", "a link for the credit")
    .option("--kanji-alive-index <file>", "ka_data.csv, if it is not in the directory")
    .option("--list-unmatched", "print each file that matches no word or kana")
    .option("--dry-run", DRY_RUN_HELP)
    .action(async (directory: string, options: ImportAudioOptions) =>
      printOutput(await runImportAudio(directory, options, context))
    );

  program
    .command("report")
    .description("print counts and coverage by level, locale and audio")
    .action(async () => printOutput(await runReport(context)));

  return program;
}

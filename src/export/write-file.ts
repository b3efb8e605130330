import type { Files, FileWriter } from '../ports/files';

/** Opens `path` for `writeContent`, and closes it whatever the outcome. */
export async function writeFile(
  files: Files,
  path: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const writer = await files.openWriter(path);
  try {
    await writeContent(writer);
  } finally {
    await writer.close();
  }
}

import path from 'node:path';

/** Replaces `ports.sharing.shareFile`, and returns the array that receives each shared file. */
export function recordSharedFiles({ files, sharing }) {
  const sharedFiles = [];
  sharing.shareFile = async (filePath, mimeType) => {
    const bytes = Buffer.from(await files.readBytes(filePath));
    sharedFiles.push({ name: path.basename(filePath), path: filePath, mimeType, bytes });
  };
  return sharedFiles;
}

import type { Attachment } from '../model/attachment';
import type { Db } from './schema';

export async function getAttachment(db: Db, receiptId: string): Promise<Attachment | null> {
  const query = db.selectFrom('attachments').selectAll().where('receiptId', '=', receiptId);
  return (await query.executeTakeFirst()) ?? null;
}

export async function insertAttachment(db: Db, attachment: Attachment): Promise<void> {
  await db.insertInto('attachments').values(attachment).execute();
}

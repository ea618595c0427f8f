import type { FaultServer } from './FaultServer';
import type { Write } from './Phone';

const LOGGED_TABLES = [
    { tableName: 'journal_entries', keyColumn: 'id', textColumn: 'body' },
    { tableName: 'gratitude_items', keyColumn: 'id', textColumn: 'text' },
    { tableName: 'check_ins', keyColumn: 'kind', textColumn: 'note' },
    { tableName: 'messages', keyColumn: 'none', textColumn: 'body' },
];

/** Logs each committed text, so that a lost write shows even when a later edit replaces it. */
export async function createWriteLog(server: FaultServer): Promise<void> {
    await server.query(
        'CREATE TABLE write_log (id serial, member_id uuid, record_key text, text text)',
    );
    await server.query(`
        CREATE FUNCTION log_write() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER AS $$
        DECLARE
            record_key text := coalesce(to_jsonb(NEW) ->> TG_ARGV[0], TG_TABLE_NAME);
            new_text text := to_jsonb(NEW) ->> TG_ARGV[1];
        BEGIN
            IF new_text IS DISTINCT FROM to_jsonb(OLD) ->> TG_ARGV[1] THEN
                INSERT INTO write_log (member_id, record_key, text)
                VALUES (NEW.member_id, record_key, new_text);
            END IF;
            RETURN NULL;
        END $$`);
    for (const { tableName, keyColumn, textColumn } of LOGGED_TABLES) {
        await server.query(`
            CREATE TRIGGER log_write AFTER INSERT OR UPDATE ON ${tableName}
            FOR EACH ROW EXECUTE FUNCTION log_write('${keyColumn}', '${textColumn}')`);
    }
}

export function listStoredWrites(server: FaultServer, memberId: string): Promise<Write[]> {
    return server.query<Write>(
        'SELECT record_key AS "recordKey", text FROM write_log WHERE member_id = $1 ORDER BY id',
        [memberId],
    );
}

/** Each record's texts in order. Writes to different records can arrive in any order. */
export function groupByRecord(writes: Write[]): Record<string, string[]> {
    const textsByRecord: Record<string, string[]> = {};
    for (const { recordKey, text } of writes) {
        (textsByRecord[recordKey] ??= []).push(text);
    }
    return textsByRecord;
}

const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 40;

const statementNames = new Map<string, string>();

/**
 * Returns the name under which each connection prepares text once, because planning a query with
 * its policies costs more than running it. Returns undefined for bulk statements, whose text varies
 * with the row count, and once MAX_STATEMENT_COUNT is reached.
 */
export function getStatementName(text: string, parameterCount: number): string | undefined {
    const hasCapacity = statementNames.size < MAX_STATEMENT_COUNT;
    if (!statementNames.has(text) && hasCapacity && parameterCount <= MAX_PARAMETER_COUNT) {
        statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
}

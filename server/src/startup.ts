/** A failure that the operator can fix from its message alone. */
export class StartupError extends Error {}

/** Runs a process's main function, and reports a StartupError as one line without a stack. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
    try {
        await main();
    } catch (error) {
        console.error(error instanceof StartupError ? error.message : error);
        process.exit(1);
    }
}
